import { View } from "react-native";

import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";
import type { Tone } from "./tones";

interface MeterProps {
  label: string;
  value: number;
  max: number;
  valueLabel: string;
  tone?: Tone;
}

export function Meter({ label, value, max, valueLabel, tone }: MeterProps) {
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max, now: value, text: valueLabel }}
      className="gap-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-row">
        <Text variant="label">{label}</Text>
        <Text variant="label" tone="tertiary">
          {valueLabel}
        </Text>
      </View>
      <ProgressBar fraction={max > 0 ? value / max : 0} tone={tone} />
    </View>
  );
}
