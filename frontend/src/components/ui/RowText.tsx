import { View } from "react-native";

import { Text } from "./Text";
import type { Tone } from "./tones";

interface RowTextProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
}

export function RowText({ title, subtitle, tone }: RowTextProps) {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="heading" tone={tone}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="tertiary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
