import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";

import { UploadCvButton } from "./UploadCvButton";

export function FirstCvPrompt() {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center">
      <View className="items-center gap-section rounded-sheet border-2 border-dashed border-accent/50 bg-surface-subtle px-5 pb-6 pt-10">
        <Icon name="document-text-outline" size={64} tone="accent" />
        <View className="gap-2 self-stretch">
          <Text accessibilityRole="header" variant="section" align="center">
            {t("cvs.empty.title")}
          </Text>
          <Text tone="tertiary" align="center">
            {t("cvs.empty.message")}
          </Text>
        </View>
        <View className="gap-1 self-stretch">
          <UploadCvButton label={t("cvs.empty.action")} />
          <Text variant="caption" tone="hint" align="center">
            {t("cvs.empty.formats")}
          </Text>
        </View>
      </View>
    </View>
  );
}
