import { useLanguage } from "@/hooks/useLanguage";
import { getFormatLocale, type Language } from "@/locales/languages";
import { createFormatters, type Formatters } from "@/utils/formatters";

// `Intl` formats are slow to construct on Hermes, and every list row calls this hook.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= createFormatters(getFormatLocale(language));
  return formattersByLanguage[language];
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
