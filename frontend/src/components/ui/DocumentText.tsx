import { Children } from "react";

import { getTextDirection } from "@/utils/textDirection";

import { BaseText, type TextProps } from "./BaseText";
import { requiresSystemFont } from "./typography";

interface DocumentTextProps extends TextProps {
  /** ISO 639-1 code of the document. When omitted, the script of the text decides. */
  language?: string;
}

/** Text of a user's document, in its own font and direction in every interface language. */
export function DocumentText({ language, style, ...textProps }: DocumentTextProps) {
  const text = Children.toArray(textProps.children)
    .filter((child) => typeof child === "string")
    .join("");
  const direction = getTextDirection(text, language);
  return (
    <BaseText
      accessibilityLanguage={language}
      direction={direction}
      usesSystemFont={requiresSystemFont(text, language)}
      style={[{ direction }, style]}
      {...textProps}
    />
  );
}
