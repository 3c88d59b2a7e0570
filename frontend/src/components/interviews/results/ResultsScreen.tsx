import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { buildSetupHref } from "@/components/interviews/buildSetupHref";
import { DeleteInterviewButton } from "@/components/interviews/results/DeleteInterviewButton";
import { InterviewResults } from "@/components/interviews/results/InterviewResults";
import { Button, QueryView, Screen } from "@/components/ui";
import { useInterviewQuery } from "@/queries/interviews";
import { getExistingData } from "@/utils/queryData";

export function ResultsScreen({ interviewId }: { interviewId: string }) {
  const { t } = useTranslation();
  const query = useInterviewQuery(interviewId);
  const existingInterview = getExistingData(query);
  return (
    <Screen
      title={t("interviews.results.title")}
      isScrollable={false}
      actions={existingInterview && <DeleteInterviewButton interviewId={interviewId} />}
      footer={
        existingInterview && (
          <Button
            label={t("interviews.practiseAgain")}
            icon="refresh"
            onPress={() => router.replace(buildSetupHref(existingInterview))}
          />
        )
      }
    >
      <QueryView query={query}>
        {(interview) => <InterviewResults interview={interview} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
