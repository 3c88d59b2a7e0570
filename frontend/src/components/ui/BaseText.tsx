import { clsx } from "clsx";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { TextDirection } from "@/utils/textDirection";

import { type Tone, TONE_PALETTES } from "./tones";
import { getFontStyle, TEXT_VARIANTS, type TextVariant } from "./typography";

// React Native swaps "left" and "right" in a right-to-left layout; NativeWind drops `text-start`.
const ALIGN_CLASSES = { start: "text-left", center: "text-center", end: "text-right" };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: keyof typeof ALIGN_CLASSES;
}

interface BaseTextProps extends TextProps {
  direction: TextDirection;
  usesSystemFont: boolean;
}

export function BaseText({
  variant = "body",
  tone = "primary",
  align = "start",
  direction,
  usesSystemFont,
  className,
  style,
  ...textProps
}: BaseTextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      className={clsx(ALIGN_CLASSES[align], className)}
      style={[
        getFontStyle(variant, usesSystemFont),
        { color: TONE_PALETTES[tone].text, writingDirection: direction },
        style,
      ]}
      {...textProps}
    />
  );
}
