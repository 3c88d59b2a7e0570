import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InterviewProgressPoint } from "@/api/interviews";
import { ProgressChart } from "@/components/interviews/progress/ProgressChart";
import { ALL_SERIES, type Series } from "@/components/interviews/progress/series";
import { Card, ChipGroup, Text } from "@/components/ui";

export function ProgressCard({ points }: { points: InterviewProgressPoint[] }) {
  const { t } = useTranslation();
  const [series, setSeries] = useState<Series>("overall");
  const [latestScore, previousScore] = [points.at(-1)?.[series], points.at(-2)?.[series]];

  function describeTrend(): string {
    if (latestScore === undefined || previousScore === undefined) {
      return t("interviews.progress.firstScore");
    }
    const change = latestScore - previousScore;
    if (change === 0) {
      return t("interviews.progress.unchanged");
    }
    return change > 0
      ? t("interviews.progress.increase", { count: change })
      : t("interviews.progress.decrease", { count: -change });
  }

  return (
    <View className="gap-row">
      <Card>
        <View accessible className="gap-0.5">
          <Text variant="section">
            {t("interviews.namedScore", {
              name: t(`interviews.scores.${series}`),
              score: latestScore,
            })}
          </Text>
          <Text variant="small" tone="tertiary">
            {describeTrend()}
          </Text>
        </View>
        <ProgressChart points={points} selectedSeries={series} />
      </Card>
      <ChipGroup
        label={t("interviews.progress.series")}
        isLabelHidden
        options={ALL_SERIES.map((value) => ({ value, label: t(`interviews.scores.${value}`) }))}
        value={series}
        onChange={setSeries}
      />
    </View>
  );
}
