import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { InterviewAnswer } from "@/api/interviews";
import { formatDuration } from "@/components/interviews/formatDuration";
import type { AnswerPlayback } from "@/components/interviews/results/useAnswerPlayback";
import { IconButton, ProgressBar, Text } from "@/components/ui";
import { colors } from "@/constants/theme";

interface PlaybackRowProps {
  answer: InterviewAnswer;
  playback: AnswerPlayback;
}

export function PlaybackRow({ answer, playback }: PlaybackRowProps) {
  const { t } = useTranslation();
  const { isLoading, isPlaying, elapsedSeconds } = playback.getPlaybackState(answer);
  const action = isPlaying ? "pause" : "play";
  return (
    <View className="flex-row items-center gap-row">
      {isLoading ? (
        <View className="h-11 w-11 items-center justify-center">
          <ActivityIndicator accessibilityLabel={t("ui.loading")} color={colors.accent.text} />
        </View>
      ) : (
        <IconButton
          variant="filled"
          icon={action}
          label={t(`interviews.results.${action}`, { number: answer.index + 1 })}
          onPress={() => playback.togglePlayback(answer)}
        />
      )}
      <View className="flex-1">
        <ProgressBar fraction={elapsedSeconds / answer.durationSec} />
      </View>
      <Text variant="caption" tone="tertiary" style={{ fontVariant: ["tabular-nums"] }}>
        {t("interviews.elapsedTime", {
          elapsed: formatDuration(elapsedSeconds),
          total: formatDuration(answer.durationSec),
        })}
      </Text>
    </View>
  );
}
