import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "@/constants/theme";
import { announce } from "@/utils/announce";
import { triggerHaptic } from "@/utils/haptics";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { STATUS_ICONS } from "./statusIcons";
import { Text } from "./Text";

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;
const TONE_HAPTICS = {
  success: "success",
  info: "selection",
  warning: "warning",
  danger: "warning",
} as const;
const CONTAINER_STYLE = {
  position: "absolute",
  start: spacing.gutter,
  end: spacing.gutter,
  borderRadius: radii.toast,
  backgroundColor: colors.sheet,
} as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_HAPTICS;
  action?: { label: string; onPress: () => void };
}

interface ToastProps {
  toast: ToastOptions;
  onDismiss: () => void;
}

export function Toast({ toast, onDismiss }: ToastProps) {
  const insets = useSafeAreaInsets();
  const { message, tone = "success", action } = toast;

  useEffect(() => {
    announce(toast.message);
    triggerHaptic(TONE_HAPTICS[tone]);
    const timeoutId = setTimeout(onDismiss, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, tone, onDismiss]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[CONTAINER_STYLE, { top: insets.top + 4, pointerEvents: action ? "auto" : "none" }]}
    >
      <View
        className="min-h-14 flex-row items-center gap-row rounded-toast border ps-4"
        style={{ backgroundColor: colors[tone].soft, borderColor: colors[tone].DEFAULT }}
      >
        <Icon name={STATUS_ICONS[tone]} tone={tone} />
        <Text accessibilityRole="alert" variant="label" className="flex-1 py-3 pe-3">
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="compact"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}
