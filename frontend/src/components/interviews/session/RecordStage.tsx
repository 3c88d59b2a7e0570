import { useTranslation } from "react-i18next";

import { MicrophoneBanner } from "@/components/interviews/MicrophoneBanner";
import { InterviewerPanel } from "@/components/interviews/session/InterviewerPanel";
import { RecordButton } from "@/components/interviews/session/RecordButton";
import { RecordingMeter } from "@/components/interviews/session/RecordingMeter";
import { StageLayout, type StageProps } from "@/components/interviews/session/StageLayout";
import {
  type FinishedRecording,
  useAnswerRecorder,
} from "@/components/interviews/session/useAnswerRecorder";
import type { QuestionSpeech } from "@/components/interviews/session/useQuestionSpeech";
import { useRecordingGuard } from "@/components/interviews/session/useRecordingGuard";
import { useMicrophonePermission } from "@/components/interviews/useMicrophonePermission";
import { Banner, Button } from "@/components/ui";

interface RecordStageProps extends StageProps {
  speech: QuestionSpeech;
  /** Why the server rejected the previous recording. */
  rejectionMessage: string | null;
  onFinish(recording: FinishedRecording): Promise<void>;
  /** Defined when there is an earlier recording to return to. */
  onCancel?(): void;
}

export function RecordStage({
  speech,
  rejectionMessage,
  onFinish,
  onCancel,
  ...stage
}: RecordStageProps) {
  const { t } = useTranslation();
  const permission = useMicrophonePermission();
  const { status, failure, readings, startRecording, stopRecording } = useAnswerRecorder(onFinish);
  const isBusy = status !== "idle";
  const idleActivity = speech.isSpeaking ? "speaking" : "waiting";
  const warning = failure ? t(`interviews.record.failures.${failure}`) : rejectionMessage;

  useRecordingGuard(isBusy, () => stopRecording({ wasInterrupted: true }));

  function startAnswer(): void {
    speech.stopSpeaking();
    startRecording();
  }

  return (
    <StageLayout
      {...stage}
      isBusy={isBusy}
      footer={
        <>
          {permission === "denied" && <MicrophoneBanner />}
          {warning && !isBusy ? (
            <Banner tone="warning" message={warning} />
          ) : (
            <RecordingMeter readings={readings} isRecording={status === "recording"} />
          )}
          <RecordButton
            isRecording={isBusy}
            isDisabled={permission === "denied"}
            onStart={startAnswer}
            onStop={() => stopRecording()}
          />
          {onCancel && (
            <Button
              variant="text"
              size="compact"
              label={t("interviews.record.keepPrevious")}
              isDisabled={isBusy}
              onPress={onCancel}
            />
          )}
        </>
      }
    >
      <InterviewerPanel {...stage} activity={isBusy ? "listening" : idleActivity}>
        <Button
          variant="secondary"
          size="compact"
          icon={speech.isSpeaking ? "volume-mute-outline" : "volume-high-outline"}
          label={
            speech.isSpeaking ? t("interviews.session.stopSpeech") : t("interviews.session.replay")
          }
          isDisabled={isBusy}
          onPress={speech.isSpeaking ? speech.stopSpeaking : speech.startSpeaking}
        />
      </InterviewerPanel>
    </StageLayout>
  );
}
