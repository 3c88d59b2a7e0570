import { clsx } from "clsx";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "@/components/interviews/formatDuration";
import type { RecorderReading } from "@/components/interviews/session/useAnswerRecorder";
import { Text } from "@/components/ui";
import { MAX_ANSWER_SECONDS } from "@/constants/interviews";
import type { Emitter } from "@/utils/emitter";

const WARNING_SECONDS = MAX_ANSWER_SECONDS - 20;
const SILENCE_DB = -55;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;
const INITIAL_STATE = { seconds: 0, levels: Array<number>(28).fill(0) };

interface RecordingMeterProps {
  readings: Emitter<RecorderReading>;
  isRecording: boolean;
}

/** Maps `SILENCE_DB` to 0 and full scale to 1. */
function normalizeLevel(levelDb = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));
}

/** The timer and the recent input levels. Only this component renders on each reading. */
export function RecordingMeter({ readings, isRecording }: RecordingMeterProps) {
  const { t } = useTranslation();
  const [{ seconds, levels }, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    if (!isRecording) return;
    const unsubscribe = readings.subscribe((reading) =>
      setState((previous) => ({
        seconds: reading.seconds,
        levels: [...previous.levels.slice(1), normalizeLevel(reading.levelDb)],
      })),
    );
    return () => {
      unsubscribe();
      setState(INITIAL_STATE);
    };
  }, [readings, isRecording]);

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
