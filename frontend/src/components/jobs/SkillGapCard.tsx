import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SkillGapSummary } from "@/api/savedJobs";
import { Button, Card, Meter, Text } from "@/components/ui";

const COLLAPSED_GAP_COUNT = 3;

export function SkillGapCard({ gaps, savedJobCount }: SkillGapSummary) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (gaps.length === 0) return null;

  return (
    <Card className="mb-2">
      <View className="gap-1">
        <Text accessibilityRole="header" variant="heading">
          {t("jobs.gaps.title")}
        </Text>
        <Text variant="small" tone="tertiary">
          {t("jobs.gaps.description")}
        </Text>
      </View>
      {(isExpanded ? gaps : gaps.slice(0, COLLAPSED_GAP_COUNT)).map(({ term, jobCount }) => (
        <Meter
          key={term}
          label={term}
          value={jobCount}
          max={savedJobCount}
          valueLabel={t("jobs.gaps.jobCount", { missing: jobCount, count: savedJobCount })}
        />
      ))}
      {gaps.length > COLLAPSED_GAP_COUNT && (
        <Button
          label={t(isExpanded ? "jobs.gaps.showFewer" : "jobs.gaps.showAll")}
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-3 -mt-1"
        />
      )}
    </Card>
  );
}
