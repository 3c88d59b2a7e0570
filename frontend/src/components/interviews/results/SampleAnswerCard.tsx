import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InterviewAnswer } from "@/api/interviews";
import { Card, DocumentText, Icon, Text } from "@/components/ui";
import { hasPlaceholder } from "@/utils/placeholder";

export function SampleAnswerCard({
  answer,
  language,
}: {
  answer: InterviewAnswer;
  language: string;
}) {
  const { t } = useTranslation();
  const unsupportedClaims = answer.sampleAnswerWarnings.filter(
    ({ key }) => key !== "number_removed",
  );
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Icon name="sparkles" size={16} tone="accent" />
        <Text variant="label" tone="accent" className="flex-1">
          {t("interviews.results.sampleAnswer")}
        </Text>
      </View>
      <DocumentText selectable tone="secondary" language={language}>
        {answer.sampleAnswer}
      </DocumentText>
      {hasPlaceholder(answer.sampleAnswer) && (
        <Text variant="caption" tone="hint">
          {t("interviews.results.placeholderHint")}
        </Text>
      )}
      {unsupportedClaims.map(({ key, value }) => (
        <Text key={key + value} variant="caption" tone="warning">
          {t("interviews.results.unsupportedClaim", { value })}
        </Text>
      ))}
    </Card>
  );
}
