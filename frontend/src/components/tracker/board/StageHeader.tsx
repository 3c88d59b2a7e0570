import { clsx } from "clsx";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Stage } from "@/api/applications";
import { Badge, Icon, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

import { STAGE_STYLES } from "../stages";

interface StageHeaderProps {
  stage: Stage;
  cardCount: number;
  height: number;
  isDropTarget: boolean;
}

export const StageHeader = memo(function StageHeader({
  stage,
  cardCount,
  height,
  isDropTarget,
}: StageHeaderProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { icon, tone } = STAGE_STYLES[stage];
  const name = t(`tracker.stages.${stage}`);
  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={t("tracker.stageSummary", { stage: name, count: cardCount })}
      className="py-1"
      style={{ height }}
    >
      <View
        className={clsx(
          "-mx-2 flex-1 flex-row items-center gap-2 rounded-row border px-3",
          isDropTarget ? "border-accent bg-accent-soft" : "border-transparent",
        )}
      >
        <Icon name={icon} size={18} tone={tone} />
        <Text
          variant="heading"
          tone={cardCount > 0 ? "primary" : "tertiary"}
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </Text>
        <Badge label={formatNumber(cardCount)} tone={cardCount > 0 ? tone : "neutral"} />
      </View>
    </View>
  );
});
