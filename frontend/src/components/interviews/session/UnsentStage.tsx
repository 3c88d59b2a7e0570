import { useTranslation } from "react-i18next";

import { formatDuration } from "@/components/interviews/formatDuration";
import { InterviewerPanel } from "@/components/interviews/session/InterviewerPanel";
import { StageLayout, type StageProps } from "@/components/interviews/session/StageLayout";
import { Banner, Button } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { UnsentRecording } from "@/services/RecordingStore";

interface UnsentStageProps extends StageProps {
  recording: UnsentRecording;
  errorMessage: string | null;
  onSend(): void;
  onRecordAgain(): void;
  /** Defined when the server has an earlier draft to return to. */
  onDiscard?(): void;
}

/** A recording that is only on the phone, after a failed upload, an interruption or a restart. */
export function UnsentStage({
  recording,
  errorMessage,
  onSend,
  onRecordAgain,
  onDiscard,
  ...stage
}: UnsentStageProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const explanation = recording.wasInterrupted
    ? t("interviews.unsent.interrupted")
    : t("interviews.unsent.message");
  return (
    <StageLayout
      {...stage}
      footer={
        <>
          <Button
            label={errorMessage ? t("common.retry") : t("interviews.unsent.send")}
            isDisabled={!isOnline}
            onPress={onSend}
          />
          <Button
            variant="text"
            size="compact"
            label={t("interviews.record.again")}
            onPress={onRecordAgain}
          />
          {onDiscard && (
            <Button
              variant="text"
              size="compact"
              label={t("interviews.record.keepPrevious")}
              onPress={onDiscard}
            />
          )}
        </>
      }
    >
      <Banner
        tone="warning"
        icon="phone-portrait-outline"
        title={t("interviews.unsent.title", {
          duration: formatDuration(recording.durationSeconds),
        })}
        message={isOnline ? (errorMessage ?? explanation) : t("interviews.unsent.offline")}
      />
      <InterviewerPanel {...stage} activity="waiting" />
    </StageLayout>
  );
}
