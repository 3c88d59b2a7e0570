import { View } from "react-native";

import { Icon, type IconName, type Tone } from "@/components/ui";

import { AlignedText } from "./AlignedText";

export interface Metadata {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function MetadataItem({
  icon,
  text,
  tone = "tertiary",
  numberOfLines,
}: Metadata & { numberOfLines?: number }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} tone={tone} />
      <AlignedText variant="small" tone={tone} numberOfLines={numberOfLines} className="shrink">
        {text}
      </AlignedText>
    </View>
  );
}
