import { View } from "react-native";

import { type Tone, TONE_PALETTES } from "./tones";

interface ProgressBarProps {
  fraction: number;
  tone?: Tone;
}

/** A decorative bar that fills from the start edge. */
export function ProgressBar({ fraction, tone = "accent" }: ProgressBarProps) {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View className="h-2 flex-row overflow-hidden rounded-full bg-surface">
      <View
        className="rounded-full"
        style={{ width: `${percent}%`, backgroundColor: TONE_PALETTES[tone].DEFAULT }}
      />
    </View>
  );
}
