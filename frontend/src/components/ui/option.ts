import type { IconName } from "./Icon";

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** The props that every single-choice control shares. */
export interface ChoiceProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
