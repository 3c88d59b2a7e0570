import { useTranslation } from "react-i18next";

import { getLanguageDirection, type TextDirection } from "@/utils/textDirection";

export function useLayoutDirection(): TextDirection {
  const { i18n } = useTranslation();
  return getLanguageDirection(i18n.language);
}
