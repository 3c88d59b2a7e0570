import type { TextStyle } from "react-native";

import { fontFamilies } from "@/constants/theme";

const FONT_WEIGHTS = {
  heading: "600",
  headingBold: "700",
  body: "400",
  bodyMedium: "500",
  bodySemiBold: "600",
} as const;

/** `maxScale` limits the system text size, so that a long word in a large style fits on a line. */
export const TEXT_VARIANTS = {
  display: { font: "headingBold", fontSize: 56, lineHeight: 68, maxScale: 1.2 },
  title: { font: "headingBold", fontSize: 30, lineHeight: 36, maxScale: 1.4 },
  section: { font: "heading", fontSize: 24, lineHeight: 29, maxScale: 1.6 },
  heading: { font: "heading", fontSize: 19, lineHeight: 23, maxScale: 2 },
  button: { font: "heading", fontSize: 18, lineHeight: 22, maxScale: 2 },
  body: { font: "body", fontSize: 16, lineHeight: 24, maxScale: 2 },
  bodyStrong: { font: "bodySemiBold", fontSize: 16, lineHeight: 24, maxScale: 2 },
  small: { font: "body", fontSize: 14, lineHeight: 20, maxScale: 2 },
  label: { font: "bodyMedium", fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { font: "body", fontSize: 12, lineHeight: 16, maxScale: 2 },
  captionStrong: { font: "bodySemiBold", fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const SYSTEM_FONT_LANGUAGES = new Set(["ar", "hi", "zh", "ja", "ko"]);
// Hebrew through Thai (which includes Arabic and Devanagari), CJK, and Hangul.
const SYSTEM_FONT_SCRIPT_PATTERN = /[\u05D0-\u0E5B\u3041-\u9FFF\uAC00-\uD7A3]/;
const SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO = 1.5;

/** Returns true when Nunito and Inter lack the script of `language` or, if that is unknown, of `text`. */
export function requiresSystemFont(text: string, language?: string): boolean {
  return language ? SYSTEM_FONT_LANGUAGES.has(language) : SYSTEM_FONT_SCRIPT_PATTERN.test(text);
}

export function getFontStyle(variant: TextVariant, usesSystemFont: boolean): TextStyle {
  const { font, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  if (!usesSystemFont) return { fontFamily: fontFamilies[font], fontSize, lineHeight };
  return {
    fontWeight: FONT_WEIGHTS[font],
    fontSize,
    lineHeight: Math.max(lineHeight, Math.ceil(fontSize * SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO)),
  };
}
