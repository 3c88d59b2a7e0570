import { clsx } from "clsx";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { triggerHaptic } from "@/utils/haptics";

const HOLD_DELAY_MS = 250;
/** A finger drifts during a long answer; only lifting it may end the recording. */
const PRESS_RETENTION_OFFSET = 1000;

interface RecordButtonProps {
  isRecording: boolean;
  isDisabled: boolean;
  onStart(): void;
  onStop(): void;
}

/** Records while held, or from one tap to the next, which is how a screen reader operates it. */
export function RecordButton({ isRecording, isDisabled, onStart, onStop }: RecordButtonProps) {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const stopHint = isHeld ? t("interviews.record.releaseHint") : t("interviews.record.tapHint");

  function startHold(): void {
    triggerHaptic("primary");
    setIsHeld(true);
    if (!isRecording) onStart();
  }

  function endHold(): void {
    setIsHeld(false);
    if (isHeld) onStop();
  }

  return (
    <View className="items-center gap-2">
      <Touchable
        accessibilityLabel={
          isRecording ? t("interviews.record.stop") : t("interviews.record.start")
        }
        haptic="primary"
        disabled={isDisabled}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPress={isRecording ? onStop : onStart}
        onLongPress={startHold}
        onPressOut={endHold}
        className={clsx(
          "h-24 w-24 rounded-full border-2 p-1.5",
          isRecording ? "border-danger" : "border-accent",
          isDisabled && "opacity-40",
        )}
      >
        <View
          className={clsx(
            "flex-1 items-center justify-center rounded-full",
            isRecording ? "bg-danger" : "bg-accent",
          )}
        >
          <Icon name={isRecording ? "stop" : "mic"} size={36} />
        </View>
      </Touchable>
      <Text variant="small" tone="tertiary" align="center">
        {isRecording ? stopHint : t("interviews.record.startHint")}
      </Text>
    </View>
  );
}
