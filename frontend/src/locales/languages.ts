import { getLocales } from "expo-localization";

export const SUPPORTED_LANGUAGES = [
  "en",
  "es",
  "fr",
  "de",
  "pt",
  "ar",
  "hi",
  "zh",
  "ja",
  "ko",
  "ru",
] as const;

export type Language = (typeof SUPPORTED_LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "en";

export function isSupportedLanguage(code: unknown): code is Language {
  return SUPPORTED_LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language in the device's order of preference. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isSupportedLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns the device's regional variant of `language`, such as `en-GB`, or else `language`. */
export function getFormatLocale(language: Language): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language;
}
