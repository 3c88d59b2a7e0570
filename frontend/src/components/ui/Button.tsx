import { clsx } from "clsx";
import { ActivityIndicator } from "react-native";

import { shadows } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_PALETTES } from "./tones";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { classes: "border-2 border-accent bg-accent-soft", tone: "primary", haptic: "primary" },
  secondary: { classes: "bg-surface", tone: "primary", haptic: "selection" },
  text: { classes: "", tone: "accent", haptic: "selection" },
  danger: { classes: "bg-danger-soft", tone: "danger", haptic: "primary" },
} as const;

const SIZES = {
  regular: { classes: "min-h-14 px-5", textVariant: "button", iconSize: 20 },
  compact: { classes: "min-h-11 px-4", textVariant: "label", iconSize: 18 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
  ...touchableProps
}: ButtonProps) {
  const { classes: variantClasses, tone, haptic } = VARIANTS[variant];
  const { classes: sizeClasses, textVariant, iconSize } = SIZES[size];
  const hasGlow = variant === "primary" && !isDisabled;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={haptic}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-row py-2",
        variantClasses,
        sizeClasses,
        isDisabled && "opacity-40",
        className,
      )}
      style={hasGlow ? { boxShadow: shadows.accentGlow } : undefined}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={TONE_PALETTES[tone].text} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text variant={textVariant} tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
