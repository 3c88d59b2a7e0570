import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { TAB_BAR_HEIGHT } from "@/constants/theme";

export const TABS = [
  { name: "cvs", icon: "document-text" },
  { name: "interviews", icon: "mic" },
  { name: "jobs", icon: "briefcase" },
  { name: "tracker", icon: "albums" },
  { name: "account", icon: "person-circle" },
] as const;

/** The width that the labels of every language need at the default text size. */
const MIN_BAR_WIDTH = 320;
const MAX_LABEL_SCALE = 1.3;

function calculateMaxLabelScale(barWidth: number): number {
  return Math.min(Math.max(barWidth / MIN_BAR_WIDTH, 1), MAX_LABEL_SCALE);
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const label = t(`common.tabs.${tab.name}`);
  const tone = isSelected ? "accent" : "tertiary";

  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={label}
      accessibilityState={{ selected: isSelected }}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="shrink grow items-center justify-center gap-0.5"
      onPress={onPress}
    >
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} tone={tone} />
      {/* Tabs with short labels are equally wide; a longer label widens its own tab. */}
      <Text
        variant="captionStrong"
        tone={tone}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={calculateMaxLabelScale(width)}
        className="min-w-12"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedName = state.routes[state.index]?.name;

  return (
    <View
      accessibilityRole="tablist"
      className="absolute inset-x-0 bottom-0 flex-row border-t border-border"
      style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
    >
      {/* Android blurs only the content of a BlurTargetView, so its bar is opaque. */}
      {Platform.OS === "android" ? (
        <View className="absolute inset-0 bg-background" />
      ) : (
        <BlurView tint="dark" intensity={90} style={StyleSheet.absoluteFill} />
      )}
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}
