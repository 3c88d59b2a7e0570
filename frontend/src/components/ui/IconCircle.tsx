import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { type Tone, TONE_PALETTES } from "./tones";

const SIZES = {
  small: { diameter: 32, iconSize: 18 },
  medium: { diameter: 44, iconSize: 22 },
  large: { diameter: 64, iconSize: 30 },
};

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconCircle({ name, tone = "primary", size = "small" }: IconCircleProps) {
  const { diameter, iconSize } = SIZES[size];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: TONE_PALETTES[tone].soft }}
    >
      <Icon name={name} size={iconSize} tone={tone} />
    </View>
  );
}
