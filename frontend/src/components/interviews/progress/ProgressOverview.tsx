import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InterviewProgress, InterviewSummary } from "@/api/interviews";
import { FocusCard } from "@/components/interviews/progress/FocusCard";
import { InterviewRow } from "@/components/interviews/progress/InterviewRow";
import { ProgressCard } from "@/components/interviews/progress/ProgressCard";
import { SectionTitle } from "@/components/ui";

interface ProgressOverviewProps {
  progress: InterviewProgress;
  unfinishedInterviews: InterviewSummary[];
}

/** Everything above the history's rows. */
export function ProgressOverview({
  progress: { points, focus },
  unfinishedInterviews,
}: ProgressOverviewProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-row">
      {unfinishedInterviews.map((interview) => (
        <InterviewRow key={interview.id} interview={interview} />
      ))}
      {focus && (
        <View className="gap-section">
          <ProgressCard points={points} />
          <FocusCard focus={focus} />
          <SectionTitle title={t("interviews.progress.history")} />
        </View>
      )}
    </View>
  );
}
