import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "./Touchable";

const TONE_CLASSES = {
  default: "border-border bg-surface-subtle",
  accent: "border-accent bg-accent-soft",
};

interface CardProps {
  tone?: keyof typeof TONE_CLASSES;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

export function Card({
  tone = "default",
  onPress,
  accessibilityLabel,
  className,
  ...otherProps
}: CardProps) {
  const sharedProps = {
    accessibilityLabel,
    className: clsx("gap-row rounded-card border p-5", TONE_CLASSES[tone], className),
    ...otherProps,
  };
  if (onPress) return <Touchable onPress={onPress} {...sharedProps} />;
  return <View accessible={accessibilityLabel !== undefined} {...sharedProps} />;
}
