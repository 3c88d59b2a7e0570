import { createContext } from "react";
import type { ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

/** The height at the bottom of the enclosing `Screen` that the tab bar or home indicator covers. */
export const BottomInsetContext = createContext(0);

export function getScrollContentStyle(bottomInset: number, gap: number): ViewStyle {
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.row,
    paddingBottom: bottomInset + spacing.section,
  };
}
