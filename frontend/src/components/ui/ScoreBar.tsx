import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Grade } from "@/constants/theme";

import { Badge } from "./Badge";
import { describeScore, MAX_SCORE } from "./describeScore";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

interface ScoreBarProps {
  label: string;
  score: number;
  grade?: Grade;
}

export function ScoreBar({ label, score, grade }: ScoreBarProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={{
        min: 0,
        max: MAX_SCORE,
        now: score,
        text: describeScore(t, score, grade),
      }}
      className="gap-2"
    >
      <View className="flex-row items-center gap-2">
        <Text tone="secondary" className="flex-1">
          {label}
        </Text>
        <Text variant="bodyStrong">{t("ui.number", { value: score })}</Text>
        {grade && <Badge label={grade} tone={grade} />}
      </View>
      <ProgressBar fraction={score / MAX_SCORE} tone={grade} />
    </View>
  );
}
