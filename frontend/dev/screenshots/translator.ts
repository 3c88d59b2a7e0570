import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { createInstance, type ResourceLanguage, type TFunction } from "i18next";

const LOCALES_DIRECTORY = path.join(__dirname, "../../src/locales");

function readLocale(language: string): ResourceLanguage {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const domains = fileNames
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [
      path.basename(fileName, ".json"),
      JSON.parse(readFileSync(path.join(directory, fileName), "utf8")),
    ]);
  return { translation: Object.fromEntries(domains) };
}

/** Reads the locale files directly, because the app's i18n module imports native modules. */
export function createTranslator(language: string): Promise<TFunction> {
  return createInstance().init({
    lng: language,
    fallbackLng: "en",
    resources: { en: readLocale("en"), [language]: readLocale(language) },
    interpolation: { escapeValue: false },
  });
}
