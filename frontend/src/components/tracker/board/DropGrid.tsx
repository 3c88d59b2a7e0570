import { useWindowDimensions, View } from "react-native";

import type { Stage } from "@/api/applications";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";

import { StageTile } from "../StageTile";
import { DROP_GRID, DROP_GRID_ROW_HEIGHT } from "./boardLayout";

const MAX_FONT_SCALE = 1.2;

/** Covers the screen's header during a drag, so that every stage is reachable without scrolling. */
export function DropGrid({ targetStage }: { targetStage: Stage | undefined }) {
  const { height } = useWindowDimensions();
  // `findGridStage` mirrors the columns by the same value.
  const direction = useLayoutDirection();
  return (
    <View
      aria-hidden
      className="absolute end-0 start-0 justify-end bg-background px-2"
      style={{ top: -height, height, direction, pointerEvents: "none" }}
    >
      {DROP_GRID.map((stages) => (
        <View
          key={stages[0]}
          className="flex-row gap-1.5 pb-1.5"
          style={{ height: DROP_GRID_ROW_HEIGHT }}
        >
          {stages.map((stage) => (
            <View key={stage} className="flex-1">
              <StageTile
                stage={stage}
                isSelected={stage === targetStage}
                maxFontScale={MAX_FONT_SCALE}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
