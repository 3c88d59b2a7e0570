// Hermes lacks `Intl.PluralRules`, which i18next needs to select plural forms.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";
import { DEFAULT_LANGUAGE, getDeviceLanguage } from "@/locales/languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
