import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { AnswerFlow } from "@/components/interviews/session/AnswerFlow";
import { QueryStateScreen } from "@/components/ui";
import { useInterviewQuery } from "@/queries/interviews";
import { useUnsentRecordingQuery } from "@/queries/recordings";
import { getExistingData } from "@/utils/queryData";

export function SessionScreen({ interviewId }: { interviewId: string }) {
  const { t } = useTranslation();
  const interviewQuery = useInterviewQuery(interviewId);
  const { data: recording, isPending: isReadingRecording } = useUnsentRecordingQuery(interviewId);
  const interview = getExistingData(interviewQuery);

  if (!interview || isReadingRecording) {
    return <QueryStateScreen title={t("common.tabs.interviews")} query={interviewQuery} />;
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
