import { DarkTheme, type Theme } from "expo-router";

import { colors } from "@/constants/theme";

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    border: colors.border,
    card: colors.background,
    primary: colors.accent.DEFAULT,
  },
};
