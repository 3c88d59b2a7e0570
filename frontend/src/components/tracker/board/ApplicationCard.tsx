import { clsx } from "clsx";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Stage } from "@/api/applications";
import { IconButton, Touchable } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

import { CARD_GAP } from "./boardLayout";
import { CardSummary, type CardSummaryProps } from "./CardSummary";

/** The data props are primitives, so a card re-renders only when what it shows has changed. */
interface ApplicationCardProps extends CardSummaryProps {
  applicationId: string;
  stage: Stage;
  height: number;
  isDragged: boolean;
  onRequestMove: (applicationId: string) => void;
}

export const ApplicationCard = memo(function ApplicationCard({
  applicationId,
  stage,
  height,
  isDragged,
  onRequestMove,
  ...summary
}: ApplicationCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const labelParts = [
    summary.title,
    summary.company,
    t(`tracker.stages.${stage}`),
    formatDate(summary.stageDate),
    summary.isUnsynced && t("tracker.sync.pending"),
  ];
  return (
    <View style={{ height, paddingBottom: CARD_GAP }}>
      <View
        className={clsx(
          "flex-1 flex-row items-center rounded-row bg-surface pe-2",
          isDragged && "opacity-30",
        )}
      >
        <Touchable
          accessibilityLabel={labelParts.filter(Boolean).join(", ")}
          onPress={() => router.push(`/application/${applicationId}`)}
          className="flex-1 self-stretch"
        >
          <CardSummary {...summary} />
        </Touchable>
        <IconButton
          icon="swap-vertical"
          tone="tertiary"
          label={t("tracker.move.label", { title: summary.title })}
          onPress={() => onRequestMove(applicationId)}
        />
      </View>
    </View>
  );
});
