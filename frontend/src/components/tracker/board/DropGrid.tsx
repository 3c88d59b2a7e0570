import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Stage } from "@/api/applications";
import { Icon, Text } from "@/components/ui";

import { STAGE_STYLES } from "../stages";
import { DROP_GRID, DROP_GRID_ROW_HEIGHT } from "./boardLayout";

const MAX_LABEL_SCALE = 1.3;

/** Covers the screen's header during a drag, so that every stage is reachable without scrolling. */
export function DropGrid({ targetStage }: { targetStage: Stage | undefined }) {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="absolute end-0 start-0 bg-background px-2"
      style={{ top: -DROP_GRID.length * DROP_GRID_ROW_HEIGHT, pointerEvents: "none" }}
    >
      {DROP_GRID.map((stages) => (
        <View
          key={stages[0]}
          className="flex-row gap-1.5 pb-1.5"
          style={{ height: DROP_GRID_ROW_HEIGHT }}
        >
          {stages.map((stage) => (
            <View
              key={stage}
              className={clsx(
                "flex-1 items-center justify-center rounded-card border px-1",
                stage === targetStage
                  ? "border-accent bg-accent-soft"
                  : "border-border bg-surface-subtle",
              )}
            >
              <Icon name={STAGE_STYLES[stage].icon} size={16} tone={STAGE_STYLES[stage].tone} />
              <Text
                variant="captionStrong"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(`tracker.stages.${stage}`)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
