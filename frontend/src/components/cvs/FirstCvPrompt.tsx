import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

import { UploadCvButton } from "./UploadCvButton";

export function FirstCvPrompt() {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  return (
    <View className="grow justify-center">
      <View
        className={clsx(
          "items-center rounded-sheet border-2 border-dashed border-accent/50 bg-surface-subtle",
          isCompact ? "gap-4 p-4" : "gap-section px-5 pb-6 pt-10",
        )}
      >
        {!isCompact && <Icon name="document-text-outline" size={64} tone="accent" />}
        <View className="gap-2 self-stretch">
          <Text
            accessibilityRole="header"
            variant={isCompact ? "heading" : "section"}
            align="center"
          >
            {t("cvs.empty.title")}
          </Text>
          <Text variant={isCompact ? "small" : "body"} tone="tertiary" align="center">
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
