import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { JobPosting } from "@/api/jobs";
import { Card, ProgressBar, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

import { MatchCvSelector } from "./MatchCvSelector";

export function JobMatchCard({ job }: { job: JobPosting }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (job.matchPercent === null) return null;

  const tone = job.matchGrade ?? "primary";
  return (
    <Card>
      <Text variant="section" tone={tone}>
        {t("jobs.matchPercent", { percent: formatPercent(job.matchPercent) })}
      </Text>
      <ProgressBar fraction={job.matchPercent / 100} tone={tone} />
      <View className="-mb-3 -mt-2">
        <MatchCvSelector />
      </View>
    </Card>
  );
}
