import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { RowText } from "./RowText";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  /** Static content inside the touch target. */
  trailing?: ReactNode;
  tone?: "default" | "danger";
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  tone = "default",
  isSelected,
  isDisabled = false,
  onPress,
  hasChevron = onPress !== undefined && isSelected === undefined,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(", "),
}: ListRowProps) {
  const contentTone = tone === "danger" ? "danger" : "primary";
  const contentProps = {
    accessibilityLabel,
    className: "min-h-14 flex-1 flex-row items-center gap-row px-4 py-3.5",
    children: (
      <>
        {icon && <IconCircle name={icon} tone={contentTone} />}
        <RowText title={title} subtitle={subtitle} tone={contentTone} />
        {value ? (
          <Text variant="label" tone="tertiary" align="end" className="max-w-[40%]">
            {value}
          </Text>
        ) : null}
        {trailing}
        {isSelected && <Icon name="checkmark-circle" size={24} tone="accent" />}
        {hasChevron && <Icon name="chevron-forward" tone="hint" />}
      </>
    ),
  };
  return (
    <View
      className={clsx(
        "flex-row items-center rounded-row",
        isSelected ? "bg-accent-soft" : "bg-surface",
        isDisabled && "opacity-40",
      )}
    >
      {onPress ? (
        <Touchable
          accessibilityRole={isSelected === undefined ? "button" : "radio"}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          {...contentProps}
        />
      ) : (
        <View accessible {...contentProps} />
      )}
    </View>
  );
}
