import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { colors, spacing } from "@/constants/theme";

/** Covers the bottom padding of the scrolling content, so only content that overflows fades. */
const FADE_STYLE = {
  position: "absolute",
  start: 0,
  end: 0,
  top: -spacing.section,
  height: spacing.section,
  pointerEvents: "none",
} as const;

export function ScreenFooter({
  bottomInset,
  children,
}: PropsWithChildren<{ bottomInset: number }>) {
  return (
    <View className="gap-2 px-gutter pt-2" style={{ paddingBottom: bottomInset + spacing.row }}>
      <LinearGradient colors={["transparent", colors.background]} style={FADE_STYLE} />
      {children}
    </View>
  );
}
