import { clsx } from "clsx";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AtsReport } from "@/api/reports";
import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { Button, Ring, RingValue, Text, Touchable, useToast } from "@/components/ui";
import { MAX_SCORE } from "@/components/ui/describeScore";
import { useFormatters } from "@/hooks/useFormatters";
import type { CvDraft } from "@/queries/cvDrafts";
import { useScoreCvMutation } from "@/queries/reports";

function ScoreChange({ report }: { report: AtsReport }) {
  const { t } = useTranslation();
  const change = report.overall - (report.previousOverall ?? report.overall);
  return (
    <Text variant="caption" tone={change > 0 ? "success" : "tertiary"} align="center">
      {change > 0 && t("report.increase", { count: change })}
      {change < 0 && t("report.decrease", { count: -change })}
      {change === 0 && t("editor.score.current")}
    </Text>
  );
}

/** The score, with Score again while it is outdated and Export while it is current. */
export function ScoreFooter({ draft, report }: { draft: CvDraft; report: AtsReport }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const cv = draft.document;
  const scoring = useScoreCvMutation(cv.id);
  const isOutdated = draft.status !== "saved" || cv.isReportOutdated;
  const describeReport = ({ overall, grades }: AtsReport) =>
    t("report.announcement", { score: overall, grade: grades.overall });

  async function scoreAgain(): Promise<void> {
    const newReport = await scoring.mutateAsync();
    const isUnchanged = newReport.id === report.id;
    showToast({
      tone: newReport.overall > report.overall ? "success" : "info",
      message: isUnchanged ? t("report.outdated.unchanged") : describeReport(newReport),
    });
  }

  return (
    <View className="flex-row items-center gap-row">
      <Touchable
        accessibilityLabel={describeReport(report)}
        accessibilityHint={t("report.title")}
        onPress={() => router.dismissTo(`/cv/${cv.id}`)}
        className={clsx(!isOutdated && "pb-6")}
      >
        <Ring
          fraction={isOutdated ? 0 : report.overall / MAX_SCORE}
          size={56}
          grade={report.grades.overall}
        >
          <RingValue text={formatNumber(report.overall)} fontSize={20} />
        </Ring>
      </Touchable>
      <View className="flex-1 gap-2">
        {isOutdated ? (
          <>
            <Text variant="caption" tone="warning" align="center">
              {t("report.outdated.title")}
            </Text>
            <MeteredActionButton
              counter="atsScores"
              icon="refresh"
              label={t("report.outdated.action")}
              action={scoreAgain}
            />
          </>
        ) : (
          <>
            <Button
              icon="download-outline"
              label={t("report.actions.export")}
              onPress={() => router.push(`/cv/${cv.id}/export`)}
            />
            <ScoreChange report={report} />
          </>
        )}
      </View>
    </View>
  );
}
