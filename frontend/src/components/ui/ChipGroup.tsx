import { View } from "react-native";

import { Chip } from "./Chip";
import { Field } from "./Field";
import type { ChoiceProps, OptionValue } from "./option";

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  label: string;
  isLabelHidden?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={selectedOption?.description}>
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            accessibilityRole="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option === selectedOption}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
