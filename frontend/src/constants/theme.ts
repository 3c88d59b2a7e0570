/** Design tokens. tailwind.config.js builds its theme from this module, so it has no imports. */

export const colors = {
  background: "#000000",
  border: "rgba(255, 255, 255, 0.15)",
  sheet: "#17151C",
  backdrop: "rgba(0, 0, 0, 0.7)",
  surface: {
    DEFAULT: "rgba(255, 255, 255, 0.12)",
    subtle: "rgba(255, 255, 255, 0.06)",
    icon: "rgba(255, 255, 255, 0.1)",
    pressed: "rgba(255, 255, 255, 0.2)",
  },
  foreground: {
    DEFAULT: "#FFFFFF",
    secondary: "rgba(255, 255, 255, 0.85)",
    tertiary: "rgba(255, 255, 255, 0.7)",
    hint: "rgba(255, 255, 255, 0.55)",
  },
  // Each `text` shade has a contrast ratio of at least 4.5 on `surface` and on its `soft` fill.
  accent: { DEFAULT: "#A855F7", soft: "rgba(168, 85, 247, 0.15)", text: "#C99BFC", end: "#EC4899" },
  success: { DEFAULT: "#10B981", soft: "rgba(16, 185, 129, 0.15)", text: "#34D399" },
  info: { DEFAULT: "#3B82F6", soft: "rgba(59, 130, 246, 0.15)", text: "#6FAEFB" },
  warning: { DEFAULT: "#F59E0B", soft: "rgba(245, 158, 11, 0.15)", text: "#FBBF24" },
  caution: { DEFAULT: "#F97316", soft: "rgba(249, 115, 22, 0.15)", text: "#FB923C" },
  danger: { DEFAULT: "#EF4444", soft: "rgba(239, 68, 68, 0.15)", text: "#F98080" },
} as const;

export const gradePalettes = {
  A: colors.success,
  B: colors.info,
  C: colors.warning,
  D: colors.caution,
  F: colors.danger,
} as const;

export type Grade = keyof typeof gradePalettes;

export const spacing = { gutter: 20, section: 24, row: 12 } as const;

export const radii = { toast: 12, card: 16, chip: 20, sheet: 24, row: 28 } as const;

export const shadows = { accentGlow: "0 0 18px rgba(168, 85, 247, 0.35)" } as const;

export const fontFamilies = {
  heading: "Nunito_600SemiBold",
  headingBold: "Nunito_700Bold",
  body: "Inter_400Regular",
  bodyMedium: "Inter_500Medium",
  bodySemiBold: "Inter_600SemiBold",
} as const;

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;
