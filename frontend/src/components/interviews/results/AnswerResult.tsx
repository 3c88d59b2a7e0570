import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Interview, InterviewAnswer } from "@/api/interviews";
import { DeliveryStats } from "@/components/interviews/DeliveryStats";
import { AnswerFeedback } from "@/components/interviews/results/AnswerFeedback";
import { PlaybackRow } from "@/components/interviews/results/PlaybackRow";
import { SampleAnswerCard } from "@/components/interviews/results/SampleAnswerCard";
import type { AnswerPlayback } from "@/components/interviews/results/useAnswerPlayback";
import { Badge, Card, DocumentText, Text } from "@/components/ui";

/** Delivery is shown with its measurements instead. */
const CONTENT_DIMENSIONS = ["confidence", "relevance", "clarity"] as const;

interface AnswerResultProps {
  interview: Interview;
  answer: InterviewAnswer;
  playback: AnswerPlayback;
}

export function AnswerResult({
  interview: { language, questionCount },
  answer,
  playback,
}: AnswerResultProps) {
  const { t } = useTranslation();
  return (
    <View className="mt-row gap-4 border-t border-border pt-section">
      <View className="gap-2">
        <Text variant="label" tone="accent">
          {t("interviews.questionNumber", { number: answer.index + 1, total: questionCount })}
        </Text>
        <DocumentText accessibilityRole="header" variant="heading" language={language}>
          {answer.question}
        </DocumentText>
        <View className="flex-row flex-wrap gap-2">
          {CONTENT_DIMENSIONS.map((dimension) => (
            <Badge
              key={dimension}
              label={t("interviews.namedScore", {
                name: t(`interviews.scores.${dimension}`),
                score: answer.scores[dimension],
              })}
            />
          ))}
        </View>
      </View>
      <AnswerFeedback answer={answer} language={language} />
      <Card>
        <Text variant="label" tone="tertiary">
          {t("interviews.transcript")}
        </Text>
        <PlaybackRow answer={answer} playback={playback} />
        <DocumentText tone="secondary" language={language}>
          {answer.transcriptSegments.map(({ text, isFiller }, index) =>
            isFiller ? (
              <DocumentText key={index} tone="warning" language={language} className="underline">
                {text}
              </DocumentText>
            ) : (
              text
            ),
          )}
        </DocumentText>
        <DeliveryStats answer={answer} language={language} />
      </Card>
      <SampleAnswerCard answer={answer} language={language} />
    </View>
  );
}
