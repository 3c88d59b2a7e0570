import { colors, type Grade, gradePalettes } from "@/constants/theme";

export type StatusTone = "neutral" | "accent" | "success" | "info" | "warning" | "danger";
export type Tone = "primary" | "secondary" | "tertiary" | "hint" | StatusTone | Grade;

interface Palette {
  /** Bars and rings. */
  DEFAULT: string;
  /** Fills behind text and icons. */
  soft: string;
  text: string;
}

function createNeutralPalette(color: string): Palette {
  return { DEFAULT: color, soft: colors.surface.icon, text: color };
}

export const TONE_PALETTES: Record<Tone, Palette> = {
  primary: createNeutralPalette(colors.foreground.DEFAULT),
  secondary: createNeutralPalette(colors.foreground.secondary),
  tertiary: createNeutralPalette(colors.foreground.tertiary),
  hint: createNeutralPalette(colors.foreground.hint),
  neutral: createNeutralPalette(colors.foreground.secondary),
  accent: colors.accent,
  success: colors.success,
  info: colors.info,
  warning: colors.warning,
  danger: colors.danger,
  ...gradePalettes,
};
