import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";

import type { InterviewProgressPoint } from "@/api/interviews";
import {
  ALL_SERIES,
  calculateScoreTicks,
  type Series,
} from "@/components/interviews/progress/series";
import { Text } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";

const HEIGHT = 160;
/** Half the height of a tick label, so that each label is centred on its grid line. */
const INSET = 8;

interface ProgressChartProps {
  points: InterviewProgressPoint[];
  selectedSeries: Series;
}

/** Draws every series faintly and the selected one in full. Time runs in the reading direction. */
export function ProgressChart({ points, selectedSeries }: ProgressChartProps) {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  const isRtl = useLayoutDirection() === "rtl";
  const [width, setWidth] = useState(0);

  const ticks = calculateScoreTicks(
    points.flatMap((point) => ALL_SERIES.map((series) => point[series])),
  );
  const [minTick, maxTick] = [Math.min(...ticks), Math.max(...ticks)];
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);

  function getX(index: number): number {
    const fraction = points.length === 1 ? 0.5 : index / (points.length - 1);
    return INSET + (isRtl ? 1 - fraction : fraction) * (width - 2 * INSET);
  }

  function getY(score: number): number {
    return INSET + ((maxTick - score) / (maxTick - minTick)) * (HEIGHT - 2 * INSET);
  }

  function getVertices(series: Series): string {
    return points.map((point, index) => `${getX(index)},${getY(point[series])}`).join(" ");
  }

  const textAlternative = [
    t("interviews.progress.chartLabel", {
      name: t(`interviews.scores.${selectedSeries}`),
      count: points.length,
    }),
    ...points.map((point) =>
      t("interviews.progress.pointLabel", {
        date: formatShortDate(point.startedAt),
        score: point[selectedSeries],
      }),
    ),
  ].join(" ");

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={textAlternative}
      className="flex-row gap-2"
    >
      <View className="flex-col-reverse justify-between" style={{ height: HEIGHT }}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" tone="hint" align="end" maxFontSizeMultiplier={1.3}>
            {formatNumber(tick)}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
          {ticks.map((tick) => (
            <Line
              key={tick}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
              strokeDasharray="1 5"
            />
          ))}
          {ALL_SERIES.map((series) => (
            <Polyline
              key={series}
              points={getVertices(series)}
              stroke={colors.surface.pressed}
              strokeWidth={1.5}
            />
          ))}
          <Polyline
            points={getVertices(selectedSeries)}
            stroke={colors.accent.DEFAULT}
            strokeWidth={3}
          />
          {points.map((point, index) => (
            <Circle
              key={point.id}
              testID="progress-point"
              cx={getX(index)}
              cy={getY(point[selectedSeries])}
              r={4}
              fill={colors.foreground.DEFAULT}
              stroke={colors.accent.DEFAULT}
              strokeWidth={2.5}
            />
          ))}
        </Svg>
        <View className={endPoints.length === 1 ? "items-center" : "flex-row justify-between"}>
          {endPoints.map((point) => (
            <Text key={point.id} variant="caption" tone="hint">
              {formatShortDate(point.startedAt)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
