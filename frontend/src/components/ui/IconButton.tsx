import { clsx } from "clsx";

import { Icon, type IconName } from "./Icon";
import type { Tone } from "./tones";
import { Touchable } from "./Touchable";

const VARIANT_CLASSES = {
  plain: "",
  filled: "bg-surface",
  accent: "border-2 border-accent bg-accent-soft",
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full",
        VARIANT_CLASSES[variant],
        isDisabled && "opacity-40",
      )}
    >
      <Icon name={icon} size={variant === "plain" ? 24 : 22} tone={tone} />
    </Touchable>
  );
}
