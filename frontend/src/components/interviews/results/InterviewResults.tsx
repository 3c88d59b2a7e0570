import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Interview } from "@/api/interviews";
import { AnswerResult } from "@/components/interviews/results/AnswerResult";
import { ScoreSummary } from "@/components/interviews/results/ScoreSummary";
import { useAnswerPlayback } from "@/components/interviews/results/useAnswerPlayback";
import { EmptyState, List } from "@/components/ui";

interface InterviewResultsProps {
  interview: Interview;
  onRefresh(): Promise<unknown>;
}

export function InterviewResults({ interview, onRefresh }: InterviewResultsProps) {
  const { t } = useTranslation();
  const playback = useAnswerPlayback();

  if (interview.currentQuestion) {
    return <Redirect href={`/interview/${interview.id}`} />;
  }
  if (interview.overall === null) {
    return (
      <EmptyState
        icon="call-outline"
        title={t("interviews.results.abandonedTitle")}
        message={t("interviews.results.abandonedMessage")}
      />
    );
  }
  return (
    <List
      data={interview.answers}
      keyExtractor={(answer) => answer.id}
      renderItem={({ item }) => (
        <AnswerResult interview={interview} answer={item} playback={playback} />
      )}
      initialNumToRender={3}
      onRefresh={onRefresh}
      ListHeaderComponent={<ScoreSummary interview={interview} overall={interview.overall} />}
    />
  );
}
