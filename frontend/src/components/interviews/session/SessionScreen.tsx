import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { AnswerFlow } from "@/components/interviews/session/AnswerFlow";
import { LoadingState, QueryView, Screen } from "@/components/ui";
import { useInterviewQuery } from "@/queries/interviews";
import { useUnsentRecordingQuery } from "@/queries/recordings";

export function SessionScreen({ interviewId }: { interviewId: string }) {
  const { t } = useTranslation();
  const interviewQuery = useInterviewQuery(interviewId);
  const { data: recording, isPending: isReadingRecording } = useUnsentRecordingQuery(interviewId);
  const interview = interviewQuery.data;

  if (!interview || isReadingRecording || hasErrorCode(interviewQuery.error, "not_found")) {
    return (
      <Screen title={t("common.tabs.interviews")}>
        <QueryView query={interviewQuery}>{() => <LoadingState />}</QueryView>
      </Screen>
    );
  }
  const question = interview.currentQuestion;
  if (!question) {
    return <Redirect href={`/interview/${interviewId}/results`} />;
  }
  return (
    <AnswerFlow
      key={question.index}
      interview={interview}
      question={question}
      unsentRecording={recording?.index === question.index ? recording : null}
    />
  );
}
