import { View } from "react-native";

import type { Grade } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type StatusTone, TONE_PALETTES } from "./tones";

interface BadgeProps {
  label: string;
  tone?: StatusTone | Grade;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  return (
    // The outer row keeps the badge at its content width inside a column.
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-chip px-2.5 py-1"
        style={{ backgroundColor: TONE_PALETTES[tone].soft }}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="captionStrong" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
