import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AtsFix, AtsReport } from "@/api/reports";
import { Badge, ScoreRing, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";

function summarizeFixes(t: TFunction, fixes: readonly AtsFix[]): string {
  const highPriorityCount = fixes.filter((fix) => fix.priority === "high").length;
  if (highPriorityCount > 0) return t("report.highFixCount", { count: highPriorityCount });
  return fixes.length > 0 ? t("report.fixCount", { count: fixes.length }) : t("report.noFixes");
}

export function ScoreSummary({ report }: { report: AtsReport }) {
  const { t } = useTranslation();
  const { overall: score, previousOverall, fixes } = report;
  const grade = report.grades.overall;
  const change = score - (previousOverall ?? score);
  useAnnouncement(t("report.announcement", { score, grade }));

  return (
    <View className="items-center gap-4">
      <ScoreRing
        score={score}
        grade={grade}
        label={t("report.score")}
        caption={t("report.grade", { grade })}
      />
      <View className="gap-1 self-stretch">
        <Text accessibilityRole="header" variant="section" align="center">
          {t(`report.verdicts.${grade}`)}
        </Text>
        <Text variant="small" tone="tertiary" align="center">
          {summarizeFixes(t, fixes)}
        </Text>
      </View>
      {change > 0 && (
        <Badge tone="success" icon="arrow-up" label={t("report.increase", { count: change })} />
      )}
      {change < 0 && (
        <Badge tone="warning" icon="arrow-down" label={t("report.decrease", { count: -change })} />
      )}
    </View>
  );
}
