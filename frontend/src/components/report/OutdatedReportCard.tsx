import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { Card, Text, useToast } from "@/components/ui";
import { useScoreCvMutation } from "@/queries/reports";
import { triggerHaptic } from "@/utils/haptics";

export function OutdatedReportCard({ cvId, reportId }: { cvId: string; reportId: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const scoring = useScoreCvMutation(cvId);

  async function scoreAgain() {
    const report = await scoring.mutateAsync();
    // The server returns the same report, and counts no usage, when the result is unchanged.
    if (report.id === reportId)
      showToast({ tone: "info", message: t("report.outdated.unchanged") });
    else triggerHaptic("success");
  }

  return (
    <Card tone="accent">
      <View accessible className="gap-0.5">
        <Text variant="heading">{t("report.outdated.title")}</Text>
        <Text variant="small" tone="secondary">
          {t("report.outdated.message")}
        </Text>
      </View>
      <MeteredActionButton
        counter="atsScores"
        variant="secondary"
        icon="refresh"
        label={t("report.outdated.action")}
        action={scoreAgain}
      />
    </Card>
  );
}
