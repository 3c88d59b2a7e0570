import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { Stage } from "@/api/applications";
import { Badge } from "@/components/ui";
import { shadows, spacing } from "@/constants/theme";

import { STAGE_STYLES } from "../stages";
import { CARD_GAP, type CardRow } from "./boardLayout";
import { CardSummary } from "./CardSummary";

const CONTAINER_STYLE = {
  position: "absolute",
  top: 0,
  start: spacing.row,
  end: spacing.row,
  pointerEvents: "none",
} as const;

interface DragPreviewProps {
  row: CardRow;
  targetStage: Stage | undefined;
  pointerY: SharedValue<number>;
}

/** The copy of a card that follows the pointer. It stops below the drop targets. */
export function DragPreview({ row, targetStage, pointerY }: DragPreviewProps) {
  const { t } = useTranslation();
  const height = row.height - CARD_GAP;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(pointerY.get() - height / 2, 0) }],
  }));
  return (
    <Animated.View testID="drag-preview" aria-hidden style={[CONTAINER_STYLE, positionStyle]}>
      <View
        className="flex-row items-center gap-2 rounded-row border-2 border-accent bg-sheet pe-4"
        style={{ height, boxShadow: shadows.accentGlow }}
      >
        <CardSummary
          title={row.application.title}
          company={row.application.company}
          stageDate={row.stageDate}
        />
        {targetStage && (
          <Badge label={t(`tracker.stages.${targetStage}`)} {...STAGE_STYLES[targetStage]} />
        )}
      </View>
    </Animated.View>
  );
}
