import { clsx } from "clsx";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { MIN_ANSWER_SECONDS } from "@/constants/interviews";
import { triggerHaptic } from "@/utils/haptics";

/** A shorter touch cannot contain an answer, so it counts as a tap. */
const MIN_HOLD_MS = MIN_ANSWER_SECONDS * 1000;
/** A finger drifts during a long answer; only lifting it may end the recording. */
const PRESS_RETENTION_OFFSET = 1000;

interface RecordButtonProps {
  isRecording: boolean;
  isDisabled: boolean;
  onStart(): void;
  onStop(): void;
}

/**
 * Records while held, or from one tap to the next. It starts on touch-down, because `onLongPress`
 * is cancelled by 10 points of movement. A touch that the system cancels leaves it recording.
 */
export function RecordButton({ isRecording, isDisabled, onStart, onStop }: RecordButtonProps) {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  /** Null unless the current touch started the recording. */
  const holdStartTime = useRef<number | null>(null);
  const stopHint = isHeld ? t("interviews.record.releaseHint") : t("interviews.record.tapHint");

  function toggleRecording(): void {
    triggerHaptic("primary");
    if (isRecording) onStop();
    else onStart();
  }

  function handlePressIn(): void {
    holdStartTime.current = isRecording ? null : Date.now();
    setIsHeld(!isRecording);
    if (!isRecording) toggleRecording();
  }

  /** TalkBack calls this with no `onPressIn` before it. */
  function handlePress(): void {
    const startTime = holdStartTime.current;
    holdStartTime.current = null;
    if (startTime === null) toggleRecording();
    else if (Date.now() - startTime >= MIN_HOLD_MS) onStop();
  }

  return (
    <View className="items-center gap-2">
      {/* `Touchable` vibrates on release, which the microphone would record after a tap. */}
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={
          isRecording ? t("interviews.record.stop") : t("interviews.record.start")
        }
        disabled={isDisabled}
        android_disableSound
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={handlePressIn}
        onPressOut={() => setIsHeld(false)}
        onPress={handlePress}
        className={clsx(
          "h-24 w-24 rounded-full border-2 p-1.5 active:opacity-80",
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
      </Pressable>
      <Text variant="small" tone="tertiary" align="center">
        {isRecording ? stopHint : t("interviews.record.startHint")}
      </Text>
    </View>
  );
}
