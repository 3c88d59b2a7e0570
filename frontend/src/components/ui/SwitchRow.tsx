import { Switch, View } from "react-native";

import { colors } from "@/constants/theme";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { RowText } from "./RowText";
import { Touchable } from "./Touchable";

const TRACK_COLORS = { false: colors.surface.pressed, true: colors.accent.DEFAULT };

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-row rounded-row bg-surface px-4 py-3"
    >
      {icon && <IconCircle name={icon} />}
      <RowText title={label} />
      <View aria-hidden className="pointer-events-none">
        <Switch value={value} trackColor={TRACK_COLORS} thumbColor={colors.foreground.DEFAULT} />
      </View>
    </Touchable>
  );
}
