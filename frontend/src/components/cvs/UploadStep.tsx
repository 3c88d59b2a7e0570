import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { colors } from "@/constants/theme";

interface UploadStepProps {
  label: string;
  state: "pending" | "active" | "complete";
}

export function UploadStep({ label, state }: UploadStepProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={label}
      accessibilityValue={{ text: t(`cvs.upload.stepStates.${state}`) }}
      className={clsx(
        "min-h-14 flex-row items-center gap-row rounded-row px-4 py-2",
        state === "active" ? "bg-accent-soft" : "bg-surface-subtle",
      )}
    >
      <View className="w-6 items-center">
        {state === "pending" && <Icon name="ellipse-outline" size={24} tone="hint" />}
        {state === "active" && <ActivityIndicator aria-hidden color={colors.accent.text} />}
        {state === "complete" && <Icon name="checkmark-circle" size={24} tone="success" />}
      </View>
      <Text tone={state === "pending" ? "hint" : "primary"} className="flex-1">
        {label}
      </Text>
    </View>
  );
}
