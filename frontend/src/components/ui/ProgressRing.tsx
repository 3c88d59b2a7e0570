import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";

import { Ring } from "./Ring";

interface ProgressRingProps {
  fraction: number;
  label: string;
  size?: number;
  children?: ReactNode;
}

export function ProgressRing({ fraction, label, size = 180, ...ringProps }: ProgressRingProps) {
  const animatedFraction = useAnimatedNumber(fraction);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max: 100, now: Math.round(fraction * 100) }}
      className="self-center"
    >
      <Ring fraction={animatedFraction} size={size} {...ringProps} />
    </View>
  );
}
