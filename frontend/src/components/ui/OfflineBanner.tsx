import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "@/hooks/useIsOnline";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View className="mb-2 flex-row items-center justify-center gap-2 bg-warning-soft px-gutter py-2">
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text
        accessibilityLiveRegion="polite"
        variant="captionStrong"
        tone="warning"
        className="shrink"
      >
        {t("ui.offlineBanner")}
      </Text>
    </View>
  );
}
