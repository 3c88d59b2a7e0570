import { clsx } from "clsx";
import type { AudioRecorder } from "expo-audio";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "@/components/interviews/formatDuration";
import { Text } from "@/components/ui";
import { MAX_ANSWER_SECONDS } from "@/constants/interviews";

const POLL_INTERVAL_MS = 100;
const WARNING_SECONDS = MAX_ANSWER_SECONDS - 20;
const SILENCE_DB = -55;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;
const INITIAL_READING = { seconds: 0, levels: Array<number>(28).fill(0) };

interface RecordingMeterProps {
  recorder: AudioRecorder;
  isRecording: boolean;
  onTimeLimit(): void;
  /** The system paused the recorder, as iOS does for a call. expo-audio has no event for that. */
  onInterruption(): void;
}

/** The timer and the recent input levels. Only this component renders on each poll. */
export function RecordingMeter({
  recorder,
  isRecording,
  onTimeLimit,
  onInterruption,
}: RecordingMeterProps) {
  const { t } = useTranslation();
  const [{ seconds, levels }, setReading] = useState(INITIAL_READING);

  const pollRecorder = useEffectEvent(() => {
    const status = recorder.getStatus();
    const level = Math.min(1, Math.max(0, 1 - (status.metering ?? SILENCE_DB) / SILENCE_DB));
    setReading({ seconds: status.durationMillis / 1000, levels: [...levels.slice(1), level] });
    if (!status.isRecording) {
      onInterruption();
    } else if (status.durationMillis >= MAX_ANSWER_SECONDS * 1000) {
      onTimeLimit();
    }
  });

  useEffect(() => {
    if (!isRecording) {
      return;
    }
    const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setReading(INITIAL_READING);
    };
  }, [isRecording]);

  const times = { elapsed: formatDuration(seconds), total: formatDuration(MAX_ANSWER_SECONDS) };
  const activeTone = seconds >= WARNING_SECONDS ? "warning" : "primary";
  return (
    <View
      accessible
      accessibilityRole="timer"
      accessibilityLabel={t("interviews.record.timerLabel", times)}
      className="items-center gap-1"
    >
      <View className="flex-row items-center gap-1" style={{ height: MAX_BAR_HEIGHT }}>
        {levels.map((level, index) => (
          <View
            key={index}
            className={clsx("w-1 rounded-full", isRecording ? "bg-accent" : "bg-surface-pressed")}
            style={{ height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }}
          />
        ))}
      </View>
      <Text
        variant="label"
        tone={isRecording ? activeTone : "hint"}
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {t("interviews.elapsedTime", times)}
      </Text>
    </View>
  );
}
