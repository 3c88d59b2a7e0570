import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { STATUS_ICONS } from "./statusIcons";
import { Text } from "./Text";
import { type StatusTone, TONE_PALETTES } from "./tones";

interface BannerProps {
  tone?: StatusTone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean; isDisabled?: boolean };
}

export function Banner({ tone = "neutral", title, message, icon, action }: BannerProps) {
  const isAlert = tone === "danger" || tone === "warning";
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      className="flex-row gap-row rounded-card p-4"
      style={{ backgroundColor: TONE_PALETTES[tone].soft }}
    >
      <Icon name={icon ?? STATUS_ICONS[tone]} tone={tone} />
      <View className="flex-1 gap-row">
        <View accessible accessibilityRole={isAlert ? "alert" : "text"} className="gap-0.5">
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="small" tone="secondary">
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant="secondary"
            size="compact"
            className="max-w-full self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
