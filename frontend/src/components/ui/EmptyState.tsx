import { clsx } from "clsx";
import { View } from "react-native";

import { useIsShortWindow } from "@/hooks/useIsShortWindow";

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
  const isCompact = useIsShortWindow();
  return (
    <View
      className={clsx(
        "grow items-center justify-center",
        isCompact ? "gap-row" : "gap-5 px-gutter py-8",
      )}
    >
      <IconCircle name={icon} size={isCompact ? "medium" : "large"} tone={tone} />
      <View className="gap-2 self-stretch">
        <Text accessibilityRole="header" variant={isCompact ? "heading" : "section"} align="center">
          {title}
        </Text>
        <Text variant={isCompact ? "small" : "body"} tone="tertiary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" className="min-w-40 max-w-full" {...action} />}
    </View>
  );
}
