import { useTranslation } from "react-i18next";

import { getLanguageDirection } from "@/utils/textDirection";

import { BaseText, type TextProps } from "./BaseText";
import { requiresSystemFont } from "./typography";

/** Interface text, in the font and direction of the interface language. */
export function Text(props: TextProps) {
  const { language } = useTranslation().i18n;
  return (
    <BaseText
      direction={getLanguageDirection(language)}
      usesSystemFont={requiresSystemFont("", language)}
      {...props}
    />
  );
}
