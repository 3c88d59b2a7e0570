import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Grade } from "@/constants/theme";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";

import { describeScore, MAX_SCORE } from "./describeScore";
import { Ring } from "./Ring";
import { RingValue } from "./RingValue";
import { Text } from "./Text";

const UNITS = {
  points: { formatKey: "ui.number", fontSizeRatio: 0.32 },
  percent: { formatKey: "ui.percent", fontSizeRatio: 0.25 },
} as const;

interface ScoreRingProps {
  score: number;
  label: string;
  grade?: Grade;
  caption?: string;
  unit?: keyof typeof UNITS;
  size?: number;
}

export function ScoreRing({
  score,
  label,
  grade,
  caption,
  unit = "points",
  size = 180,
}: ScoreRingProps) {
  const { t } = useTranslation();
  const animatedScore = useAnimatedNumber(score);
  const { formatKey, fontSizeRatio } = UNITS[unit];
  const valueText =
    unit === "percent" ? t("ui.percent", { value: score }) : describeScore(t, score, grade);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max: MAX_SCORE, now: score, text: valueText }}
      className="self-center"
    >
      <Ring fraction={animatedScore / MAX_SCORE} size={size} grade={grade}>
        <RingValue
          text={t(formatKey, { value: Math.round(animatedScore) })}
          fontSize={size * fontSizeRatio}
        />
        {caption ? (
          <Text
            variant="label"
            tone={grade ?? "tertiary"}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {caption}
          </Text>
        ) : null}
      </Ring>
    </View>
  );
}
