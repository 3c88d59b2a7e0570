import { createContext, type ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

/** The height at the bottom of the enclosing `Screen` that the tab bar or home indicator covers. */
export const BottomInsetContext = createContext(0);

/** Content that every tab's `Screen` shows below its header. */
export const TabNoticeContext = createContext<ReactNode>(null);

export function getScrollContentStyle(bottomInset: number, gap: number): ViewStyle {
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.row,
    paddingBottom: bottomInset + spacing.section,
  };
}
