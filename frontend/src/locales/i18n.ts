// Hermes lacks `Intl.PluralRules`, which i18next needs to select plural forms.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";
import { getFormatters } from "@/locales/formatters";
import { DEFAULT_LANGUAGE, type Language } from "@/locales/languages";
import { loadTranslations } from "@/locales/translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// The built-in `number` format ignores the device's region, and so would differ from the app's.
i18n.services.formatter?.add("number", (value: number, language) =>
  getFormatters(language as Language).formatNumber(value),
);

/** Shows the interface in `language`, whose strings are loaded on first use. */
export async function activateLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", loadTranslations(language));
  }
  await i18n.changeLanguage(language);
}
