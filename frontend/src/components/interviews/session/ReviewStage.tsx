import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isTransientError } from "@/api/errors";
import type { InterviewAnswer } from "@/api/interviews";
import { DeliveryStats } from "@/components/interviews/DeliveryStats";
import { StageLayout, type StageProps } from "@/components/interviews/session/StageLayout";
import { Banner, Button, DocumentText, TextField, useConfirm } from "@/components/ui";
import { MAX_TRANSCRIPT_LENGTH } from "@/constants/interviews";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSubmitAnswerMutation } from "@/queries/interviews";

const TRANSCRIPT_MIN_HEIGHT = 152;

interface ReviewStageProps extends StageProps {
  draft: InterviewAnswer;
  onRecordAgain(): void;
}

function findTranscriptError(transcript: string): "empty" | "tooLong" | null {
  if (transcript.trim() === "") return "empty";
  return transcript.length > MAX_TRANSCRIPT_LENGTH ? "tooLong" : null;
}

export function ReviewStage({ draft, onRecordAgain, ...stage }: ReviewStageProps) {
  const { interview, question } = stage;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const submit = useSubmitAnswerMutation(interview.id);
  const [transcript, setTranscript] = useState(draft.transcript);

  const isCorrected = transcript !== draft.transcript;
  const transcriptError = isCorrected ? findTranscriptError(transcript) : null;
  const isLastQuestion = question.index + 1 === interview.questionCount;
  const submitLabel = isLastQuestion
    ? t("interviews.review.finish")
    : t("interviews.review.submit");

  async function leaveAfterConfirmation(leave: () => void): Promise<void> {
    const canLeave =
      !isCorrected ||
      (await confirm({
        title: t("interviews.review.discardTitle"),
        message: t("interviews.review.discardMessage"),
        confirmLabel: t("common.discard"),
        isDestructive: true,
      }));
    if (canLeave) leave();
  }

  usePreventRemove(isCorrected, ({ data }) =>
    leaveAfterConfirmation(() => navigation.dispatch(data.action)),
  );
  useAnnouncement(t("interviews.review.ready"));

  return (
    <StageLayout
      {...stage}
      isBusy={submit.isPending}
      footer={
        <>
          {submit.error && <Banner tone="danger" message={getErrorMessage(submit.error)} />}
          <Button
            label={isTransientError(submit.error) ? t("common.retry") : submitLabel}
            isDisabled={!isOnline || transcriptError !== null}
            isLoading={submit.isPending}
            onPress={() =>
              submit.mutate({
                index: draft.index,
                transcript: isCorrected ? transcript : undefined,
              })
            }
          />
          {draft.remainingAttemptCount > 0 && (
            <Button
              variant="text"
              size="compact"
              label={t("interviews.review.recordAgain", { count: draft.remainingAttemptCount })}
              isDisabled={submit.isPending}
              onPress={() => leaveAfterConfirmation(onRecordAgain)}
            />
          )}
        </>
      }
    >
      <DocumentText variant="heading" language={interview.language}>
        {question.text}
      </DocumentText>
      <TextField
        multiline
        style={{ minHeight: TRANSCRIPT_MIN_HEIGHT }}
        label={t("interviews.transcript")}
        hint={t("interviews.review.hint")}
        error={transcriptError ? t(`interviews.review.errors.${transcriptError}`) : undefined}
        language={interview.language}
        editable={!submit.isPending}
        value={transcript}
        onChangeText={setTranscript}
      />
      <DeliveryStats answer={draft} language={interview.language} />
    </StageLayout>
  );
}
