// Reads the locale files in Node, which has no `require.context`.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { ResourceLanguage } from "i18next";

const LOCALES_DIRECTORY = path.join(__dirname, "../src/locales");

/** Returns the strings of `language` by domain. A language without a directory has none. */
export function readTranslations(language: string): ResourceLanguage {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const domains = fileNames
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [
      path.basename(fileName, ".json"),
      JSON.parse(readFileSync(path.join(directory, fileName), "utf8")),
    ]);
  return Object.fromEntries(domains);
}
