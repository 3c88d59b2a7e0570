import { View } from "react-native";

import { Text, type Tone } from "@/components/ui";

interface StatTileProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** One figure in a wrapping row of tiles. */
export function StatTile({ label, value, tone }: StatTileProps) {
  return (
    <View accessible className="grow basis-2/5 gap-0.5 rounded-toast bg-surface-subtle px-3 py-2.5">
      <Text variant="caption" tone="tertiary">
        {label}
      </Text>
      <Text variant="heading" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
