import { clsx } from "clsx";
import { View } from "react-native";

import type { ChoiceProps, OptionValue } from "./option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends OptionValue> extends ChoiceProps<Value> {
  label: string;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      accessibilityRole="tablist"
      accessibilityLabel={label}
      className="flex-row rounded-row bg-surface-icon p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              "min-h-11 flex-1 justify-center rounded-row border px-2 py-1",
              isSelected ? "border-accent bg-accent-soft" : "border-transparent",
            )}
          >
            <Text variant="label" tone={isSelected ? "primary" : "tertiary"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
