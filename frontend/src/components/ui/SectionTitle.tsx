import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

export interface SectionTitleProps {
  title: string;
  description?: string;
  action?: ReactNode;
}

export function SectionTitle({ title, description, action }: SectionTitleProps) {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-row">
        <Text accessibilityRole="header" variant="section" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {description ? (
        <Text variant="small" tone="tertiary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
