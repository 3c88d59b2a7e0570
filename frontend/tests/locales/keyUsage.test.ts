import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { listBaseKeys, readStrings } from "./support";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const SUBSTITUTION_PATTERN = /\$\{[^{}"`]*\}/g;
const DOTTED_LITERAL_PATTERN = /(?<=["`])\w+(?:\.[\w*]+)+(?=["`])/g;

function readSources() {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, "src");
  return readdirSync(sourceDirectory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(sourceDirectory, filePath), "utf8"));
}

/** Returns a pattern for each dotted literal. A template's `${…}` matches one key segment. */
function listKeyPatterns(source: string) {
  const literals = source.replace(SUBSTITUTION_PATTERN, "*").match(DOTTED_LITERAL_PATTERN) ?? [];
  return literals.map(
    (literal) => new RegExp(`^${literal.replaceAll(".", "\\.").replaceAll("*", "\\w+")}$`),
  );
}

it("has no English key that the source does not use", () => {
  const appConfigKeys = ["account.microphonePermission"];
  const patterns = readSources().flatMap(listKeyPatterns);

  const unusedKeys = listBaseKeys(readStrings("en")).filter(
    (key) => !appConfigKeys.includes(key) && !patterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
