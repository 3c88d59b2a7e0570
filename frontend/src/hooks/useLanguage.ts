import { useTranslation } from "react-i18next";

import { DEFAULT_LANGUAGE, isSupportedLanguage, type Language } from "@/locales/languages";

/** Returns the language that the interface is shown in. */
export function useLanguage(): Language {
  const { resolvedLanguage } = useTranslation().i18n;
  return isSupportedLanguage(resolvedLanguage) ? resolvedLanguage : DEFAULT_LANGUAGE;
}
