import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";

import { RecordStage } from "@/components/interviews/session/RecordStage";
import { ReviewStage } from "@/components/interviews/session/ReviewStage";
import type { StageProps } from "@/components/interviews/session/StageLayout";
import { UnsentStage } from "@/components/interviews/session/UnsentStage";
import { TranscribingStage } from "@/components/interviews/session/TranscribingStage";
import type { FinishedRecording } from "@/components/interviews/session/useAnswerRecorder";
import { useQuestionSpeech } from "@/components/interviews/session/useQuestionSpeech";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import {
  useDeleteRecording,
  useIsUploadingRecording,
  useSaveRecordingMutation,
  useUploadRecordingMutation,
} from "@/queries/recordings";
import type { UnsentRecording } from "@/services/RecordingStore";

interface AnswerFlowProps extends StageProps {
  unsentRecording: UnsentRecording | null;
}

/** Takes one question through its stages: record, upload, review. */
export function AnswerFlow({ unsentRecording, ...stage }: AnswerFlowProps) {
  const { interview, question } = stage;
  const draft = interview.draftAnswer;
  const getErrorMessage = useErrorMessage();
  const saveRecording = useSaveRecordingMutation(interview.id);
  const deleteRecording = useDeleteRecording(interview.id);
  const upload = useUploadRecordingMutation(interview.id);
  const isUploading = useIsUploadingRecording(interview.id);
  const [isRecordingAgain, setIsRecordingAgain] = useState(false);
  const speech = useQuestionSpeech({
    text: question.text,
    language: interview.language,
    startsSpeaking: !draft && !unsentRecording,
  });
  const errorMessage = upload.error && getErrorMessage(upload.error);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function saveAndUpload(finished: FinishedRecording): Promise<void> {
    const recording = await saveRecording.mutateAsync({ ...finished, index: question.index });
    setIsRecordingAgain(false);
    // An interrupted answer may be incomplete, so the user decides whether it uses an attempt.
    if (recording.wasInterrupted) upload.reset();
    else upload.mutate(recording);
  }

  function recordAgain(): void {
    upload.reset();
    setIsRecordingAgain(true);
  }

  function keepPreviousRecording(): void {
    upload.reset();
    setIsRecordingAgain(false);
    speech.stopSpeaking();
  }

  if (isUploading) {
    return <TranscribingStage {...stage} />;
  }
  if (unsentRecording && !isRecordingAgain) {
    return (
      <UnsentStage
        {...stage}
        recording={unsentRecording}
        errorMessage={errorMessage}
        onSend={() => upload.mutate(unsentRecording)}
        onRecordAgain={recordAgain}
        onDiscard={draft ? () => deleteRecording().then(upload.reset) : undefined}
      />
    );
  }
  // A rejected second recording leaves the draft in place, and its error on the record stage.
  if (draft && !isRecordingAgain && !errorMessage) {
    return <ReviewStage {...stage} key={draft.id} draft={draft} onRecordAgain={recordAgain} />;
  }
  return (
    <RecordStage
      {...stage}
      speech={speech}
      rejectionMessage={errorMessage}
      onFinish={saveAndUpload}
      onCancel={draft || unsentRecording ? keepPreviousRecording : undefined}
    />
  );
}
