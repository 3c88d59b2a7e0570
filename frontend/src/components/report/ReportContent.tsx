import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Cv } from "@/api/cvs";
import type { AtsReport } from "@/api/reports";
import { ActionTiles, Banner, Card, ListRow, ScoreBar, Text } from "@/components/ui";
import { useCvDraft } from "@/queries/cvDrafts";

import { FixList } from "./FixList";
import { OutdatedReportCard } from "./OutdatedReportCard";
import { PassedCheckList } from "./PassedCheckList";
import { ScoreSummary } from "./ScoreSummary";
import { TargetRoleRow } from "./TargetRoleRow";
import { useAtsMessage } from "./useAtsMessage";

const SCORE_SECTIONS = ["formatting", "keywords", "spelling", "impact"] as const;

export function ReportContent({ cv, report }: { cv: Cv; report: AtsReport }) {
  const { t } = useTranslation();
  const translateMessage = useAtsMessage();
  const hasUnsavedEdits = useCvDraft(cv).status !== "saved";
  const letterParams = {
    cvId: cv.id,
    ...(cv.jobDescriptionId && { jobDescriptionId: cv.jobDescriptionId }),
  };
  return (
    <>
      {(report.isOutdated || hasUnsavedEdits) && (
        <OutdatedReportCard cvId={cv.id} reportId={report.id} />
      )}
      <ScoreSummary report={report} />
      <View className="gap-row">
        <Card>
          {SCORE_SECTIONS.map((section) => (
            <ScoreBar
              key={section}
              label={t(`report.sections.${section}`)}
              score={report[section]}
              grade={report.grades[section]}
            />
          ))}
          {cv.jobDescriptionId === null && <TargetRoleRow cv={cv} />}
        </Card>
        {report.notices.map(({ message }) => (
          <Banner key={message.key} tone="info" message={translateMessage(message)} />
        ))}
        <ActionTiles
          actions={[
            {
              label: t("report.actions.edit"),
              icon: "create-outline",
              onPress: () => router.push(`/cv/${cv.id}/edit`),
            },
            {
              label: t("report.actions.export"),
              icon: "download-outline",
              onPress: () => router.push(`/cv/${cv.id}/export`),
            },
            {
              label: t("report.actions.letter"),
              icon: "mail-outline",
              onPress: () => router.push({ pathname: "/letter/new", params: letterParams }),
            },
          ]}
        />
        {cv.sourceType === "tailored" && (
          <ListRow
            icon="sparkles-outline"
            title={t("report.changes.title")}
            subtitle={t("report.changes.subtitle")}
            onPress={() => router.push(`/cv/${cv.id}/changes`)}
          />
        )}
      </View>
      <FixList cvId={cv.id} fixes={report.fixes} />
      <ListRow
        icon="eye-outline"
        title={t("report.atsText.title")}
        subtitle={t("report.atsText.subtitle")}
        onPress={() => router.push(`/cv/${cv.id}/text`)}
      />
      <PassedCheckList checks={report.passedChecks} />
      <Text variant="caption" tone="hint" align="center">
        {t("report.disclaimer")}
      </Text>
    </>
  );
}
