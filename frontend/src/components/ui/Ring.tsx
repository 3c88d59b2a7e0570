import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from "react-native-svg";

import { colors, type Grade, gradePalettes } from "@/constants/theme";

const STROKE_WIDTH_RATIO = 0.07;

interface RingProps {
  fraction: number;
  size: number;
  /** Colours the arc. When omitted, the arc has the accent gradient. */
  grade?: Grade;
  children?: ReactNode;
}

/** A static arc around centred content. The caller provides the accessibility props. */
export function Ring({ fraction, size, grade, children }: RingProps) {
  const arcGradientId = useId();
  const glowGradientId = useId();
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  const startColor = grade ? gradePalettes[grade].DEFAULT : colors.accent.DEFAULT;
  const endColor = grade ? gradePalettes[grade].text : colors.accent.end;
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={arcGradientId} x1="1" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
          <RadialGradient id={glowGradientId}>
            <Stop offset="0.45" stopColor={startColor} stopOpacity={0} />
            <Stop offset="1" stopColor={startColor} stopOpacity={0.16} />
          </RadialGradient>
        </Defs>
        <Circle cx={center} cy={center} r={center - strokeWidth} fill={`url(#${glowGradientId})`} />
        <Circle {...circle} fill="none" stroke={colors.surface.DEFAULT} />
        {fraction > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={`url(#${arcGradientId})`}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ padding: strokeWidth * 1.5 }}
      >
        {children}
      </View>
    </View>
  );
}
