import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { colors } from "@/constants/theme";

import { Text } from "./Text";

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      accessibilityRole="progressbar"
      accessibilityLabel={label ?? t("ui.loading")}
      className="grow items-center justify-center gap-4 px-gutter py-10"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent.DEFAULT} />
      {label ? (
        <Text tone="tertiary" align="center">
          {label}
        </Text>
      ) : null}
    </View>
  );
}
