import { createInstance, type TFunction } from "i18next";

import { readTranslations } from "../localeFiles";

/** Reads the locale files directly, because the app's i18n module imports native modules. */
export function createTranslator(language: string): Promise<TFunction> {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: readTranslations(language) } },
    interpolation: { escapeValue: false },
  });
}
