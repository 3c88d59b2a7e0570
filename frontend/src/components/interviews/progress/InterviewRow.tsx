import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { InterviewSummary } from "@/api/interviews";
import { Badge, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

/** Opens the results of a completed interview, or resumes an unfinished one. */
export function InterviewRow({ interview }: { interview: InterviewSummary }) {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  const { id, role, overall } = interview;

  if (overall === null) {
    return (
      <ListRow
        icon="play"
        title={role}
        subtitle={t("interviews.progress.resume", {
          number: interview.answerCount + 1,
          total: interview.questionCount,
        })}
        onPress={() => router.push(`/interview/${id}`)}
      />
    );
  }
  const details = t("interviews.details", {
    seniority: t(`common.seniority.${interview.seniority}`),
    style: t(`interviews.styles.${interview.style}`),
    date: formatShortDate(interview.startedAt),
  });
  return (
    <ListRow
      icon="mic-outline"
      title={role}
      subtitle={details}
      trailing={<Badge label={formatNumber(overall)} tone={interview.grades?.overall} />}
      accessibilityLabel={t("interviews.progress.rowLabel", { role, details, score: overall })}
      onPress={() => router.push(`/interview/${id}/results`)}
    />
  );
}
