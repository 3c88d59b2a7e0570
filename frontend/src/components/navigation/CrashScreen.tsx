import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorState } from "@/components/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-1 justify-center bg-background px-gutter">
      <ErrorState
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        onRetry={retry}
      />
    </View>
  );
}
