import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InterviewAnswer } from "@/api/interviews";
import { StatTile } from "@/components/interviews/StatTile";
import { Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

/** The Delivery score beside the measurements that it comes from. */
export function DeliveryStats({ answer: { scores, delivery } }: { answer: InterviewAnswer }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <StatTile label={t("interviews.scores.delivery")} value={formatNumber(scores.delivery)} />
        <StatTile
          label={t("interviews.delivery.pace")}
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
    </View>
  );
}
