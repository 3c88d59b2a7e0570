import { View } from "react-native";

import { Text } from "./Text";

export interface SectionTitleProps {
  title: string;
  description?: string;
}

export function SectionTitle({ title, description }: SectionTitleProps) {
  return (
    <View className="gap-1">
      <Text accessibilityRole="header" variant="section">
        {title}
      </Text>
      {description ? (
        <Text variant="small" tone="tertiary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
