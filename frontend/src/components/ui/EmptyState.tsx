import { View } from "react-native";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import type { StatusTone } from "./tones";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: StatusTone;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, title, message, tone = "accent", action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-5 px-gutter py-8">
      <IconCircle name={icon} size="large" tone={tone} />
      <View className="gap-2 self-stretch">
        <Text accessibilityRole="header" variant="section" align="center">
          {title}
        </Text>
        <Text tone="tertiary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" className="min-w-40 max-w-full" {...action} />}
    </View>
  );
}
