import type { ResourceKey, ResourceLanguage } from "i18next";

import type { Language } from "@/locales/languages";

/**
 * Returns the strings of `language` by domain. Metro bundles every LANGUAGE/DOMAIN.json, and
 * evaluates a file only when it is requested.
 */
export function loadTranslations(language: Language): ResourceLanguage {
  const requireFile = require.context(".", true, /\.json$/);
  const directory = `./${language}/`;
  const filePaths = requireFile.keys().filter((filePath) => filePath.startsWith(directory));
  return Object.fromEntries(
    filePaths.map((filePath) => [
      filePath.slice(directory.length, -".json".length),
      requireFile<ResourceKey>(filePath),
    ]),
  );
}
