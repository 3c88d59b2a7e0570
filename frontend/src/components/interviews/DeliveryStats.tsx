import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InterviewAnswer } from "@/api/interviews";
import { StatTile } from "@/components/interviews/StatTile";
import { Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

/** The server counts syllables in these languages, and converts them to words. */
const EQUIVALENT_PACE_LANGUAGES = ["zh", "ja", "ko"];

interface DeliveryStatsProps {
  answer: InterviewAnswer;
  language: string;
}

/** The Delivery score beside the measurements that it comes from. */
export function DeliveryStats({ answer: { scores, delivery }, language }: DeliveryStatsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isEquivalentPace = EQUIVALENT_PACE_LANGUAGES.includes(language);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <StatTile label={t("interviews.scores.delivery")} value={formatNumber(scores.delivery)} />
        <StatTile
          label={
            isEquivalentPace
              ? t("interviews.delivery.equivalentPace")
              : t("interviews.delivery.pace")
          }
          value={formatNumber(delivery.wordsPerMinute)}
          tone={delivery.paceRating === "ideal" ? "primary" : "warning"}
        />
        <StatTile
          label={t("interviews.delivery.fillers")}
          value={formatNumber(delivery.fillerCount)}
        />
        <StatTile
          label={t("interviews.delivery.longestPause")}
          value={t("interviews.delivery.seconds", {
            seconds: formatNumber(delivery.longestPauseSeconds),
          })}
        />
      </View>
      <Text variant="caption" tone="hint">
        {t(`interviews.delivery.paceRatings.${delivery.paceRating}`)}
      </Text>
      {isEquivalentPace && (
        <Text variant="caption" tone="hint">
          {t("interviews.delivery.equivalentPaceHint")}
        </Text>
      )}
    </View>
  );
}
