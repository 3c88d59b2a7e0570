import { getLocales, type Locale } from "expo-localization";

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
export function getDeviceLanguage(locales: Locale[] = getLocales()): Language {
  const languageCodes = locales.map((locale) => locale.languageCode);
  return languageCodes.find(isSupportedLanguage) ?? DEFAULT_LANGUAGE;
}

/**
 * Returns the device's regional variant of `language`, such as `en-GB`, with the Gregorian
 * calendar and Latin digits in place of the region's or the device's own.
 */
export function getFormatLocale(language: Language): string {
  const locale = getLocales().find(({ languageCode }) => languageCode === language);
  const baseTag = locale?.languageTag.split("-u-")[0] ?? language;
  return `${baseTag}-u-ca-gregory-nu-latn`;
}
