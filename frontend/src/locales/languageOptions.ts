import { type Language, SUPPORTED_LANGUAGES } from "@/locales/languages";

/** Each language's own name, so that its speakers can find it in any interface language. */
export const ENDONYMS: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
  ar: "العربية",
  hi: "हिन्दी",
  zh: "中文",
  ja: "日本語",
  ko: "한국어",
  ru: "Русский",
};

export const LANGUAGE_OPTIONS = SUPPORTED_LANGUAGES.map((value) => ({
  value,
  label: ENDONYMS[value],
}));
