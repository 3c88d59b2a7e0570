import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InterviewAnswer } from "@/api/interviews";
import { DocumentText, IconCircle, Text } from "@/components/ui";

const FEEDBACK_POINTS = [
  { field: "strength", icon: "checkmark", tone: "success" },
  { field: "improvement", icon: "trending-up", tone: "warning" },
] as const;

export function AnswerFeedback({
  answer,
  language,
}: {
  answer: InterviewAnswer;
  language: string;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <View accessible className="flex-row gap-row">
        <View className="w-0.5 rounded-full bg-accent" />
        <View className="flex-1 gap-0.5">
          <Text variant="caption" tone="hint">
            {t("interviews.results.quote")}
          </Text>
          <DocumentText variant="small" tone="secondary" language={language}>
            {answer.quote}
          </DocumentText>
        </View>
      </View>
      {FEEDBACK_POINTS.map(({ field, icon, tone }) => (
        <View key={field} accessible className="flex-row gap-row">
          <IconCircle name={icon} tone={tone} />
          <View className="flex-1 gap-0.5">
            <Text variant="label" tone={tone}>
              {t(`interviews.results.${field}`)}
            </Text>
            <DocumentText tone="secondary" language={language}>
              {answer[field]}
            </DocumentText>
          </View>
        </View>
      ))}
    </View>
  );
}
