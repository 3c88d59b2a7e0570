import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Interview } from "@/api/interviews";
import { Card, DocumentText, ScoreBar, ScoreRing, Text } from "@/components/ui";
import { INTERVIEW_DIMENSIONS } from "@/constants/interviews";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatters } from "@/hooks/useFormatters";

export function ScoreSummary({ interview, overall }: { interview: Interview; overall: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  useAnnouncement(t("interviews.results.announcement", { score: overall }));
  return (
    <View className="gap-section">
      <View className="items-center gap-4">
        <ScoreRing
          score={overall}
          grade={interview.grades?.overall}
          label={t("interviews.scores.overall")}
          caption={t("interviews.scores.overall")}
        />
        <View className="gap-1">
          <DocumentText variant="section" align="center">
            {interview.role}
          </DocumentText>
          <Text variant="small" tone="tertiary" align="center">
            {t("interviews.details", {
              seniority: t(`common.seniority.${interview.seniority}`),
              style: t(`interviews.styles.${interview.style}`),
              date: formatDate(interview.startedAt),
            })}
          </Text>
        </View>
      </View>
      <Card>
        {INTERVIEW_DIMENSIONS.map(
          (dimension) =>
            interview[dimension] !== null && (
              <ScoreBar
                key={dimension}
                label={t(`interviews.scores.${dimension}`)}
                score={interview[dimension]}
                grade={interview.grades?.[dimension]}
              />
            ),
        )}
      </Card>
      {interview.answerCount < interview.questionCount && (
        <Text variant="small" tone="hint" align="center">
          {t("interviews.results.endedEarly", { count: interview.answerCount })}
        </Text>
      )}
    </View>
  );
}
