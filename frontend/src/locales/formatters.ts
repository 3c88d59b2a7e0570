import { getFormatLocale, type Language } from "@/locales/languages";
import { createFormatters, type Formatters } from "@/utils/formatters";

// `Intl` formats are slow to construct on Hermes, and every list row uses them.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

// On iOS, Hermes ignores `nu-latn` for numbers. Arabic with Latin digits has English separators.
const NUMBER_LOCALES: Partial<Record<Language, string>> = { ar: "en" };

export function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= createFormatters(
    getFormatLocale(language),
    NUMBER_LOCALES[language],
  );
  return formattersByLanguage[language];
}
