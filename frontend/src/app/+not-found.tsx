import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";

export default function NotFoundRoute() {
  const { t } = useTranslation();

  return (
    <Screen variant="plain">
      <EmptyState
        icon="compass-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
