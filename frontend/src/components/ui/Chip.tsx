import { clsx } from "clsx";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { DocumentText } from "./DocumentText";
import { type StatusTone, TONE_PALETTES } from "./tones";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: StatusTone;
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  accessibilityRole?: "button" | "radio" | "checkbox";
}

export function Chip({
  label,
  icon,
  tone = "neutral",
  isSelected,
  onPress,
  accessibilityLabel = label,
  accessibilityRole = "button",
}: ChipProps) {
  const chipTone = isSelected ? "accent" : tone;
  const palette = TONE_PALETTES[chipTone];
  const sharedProps = {
    accessibilityLabel,
    className: clsx(
      "max-w-full flex-row items-center justify-center gap-1.5 border py-1.5",
      onPress ? "min-h-11 rounded-row px-4" : "rounded-chip px-3",
    ),
    style: {
      backgroundColor: palette.soft,
      borderColor: isSelected ? palette.DEFAULT : "transparent",
    },
    children: (
      <>
        {icon && <Icon name={icon} size={16} tone={chipTone} />}
        {/* The label's own direction keeps a term such as "C++" intact in a right-to-left layout. */}
        <DocumentText variant="label" tone={isSelected ? "primary" : tone} className="shrink">
          {label}
        </DocumentText>
      </>
    ),
  };
  if (!onPress) return <View accessible {...sharedProps} />;
  const stateProps =
    accessibilityRole === "button"
      ? { "aria-selected": isSelected }
      : { "aria-checked": isSelected };
  return (
    <Touchable
      accessibilityRole={accessibilityRole}
      onPress={onPress}
      {...stateProps}
      {...sharedProps}
    />
  );
}
