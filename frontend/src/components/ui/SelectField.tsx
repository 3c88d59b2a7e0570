import { clsx } from "clsx";
import { useTranslation } from "react-i18next";

import { useDisclosure } from "@/hooks/useDisclosure";

import { Field } from "./Field";
import { Icon, type IconName } from "./Icon";
import type { OptionValue } from "./option";
import type { OptionListProps } from "./OptionList";
import { OptionSheet } from "./OptionSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SelectFieldProps<Value extends OptionValue> extends OptionListProps<Value> {
  label: string;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  hint?: string;
}

export function SelectField<Value extends OptionValue>({
  label,
  placeholder,
  icon,
  error,
  hint,
  ...listProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedOption = listProps.options.find((option) => option.value === listProps.value);
  const valueText = selectedOption?.label ?? placeholder ?? t("ui.choose");
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        onPress={sheet.open}
        className={clsx(
          "min-h-14 flex-row items-center gap-2.5 rounded-row border bg-surface-icon px-4 py-2",
          error ? "border-danger" : "border-border",
        )}
      >
        {icon && <Icon name={icon} tone="hint" />}
        <Text tone={selectedOption ? "primary" : "hint"} numberOfLines={2} className="flex-1">
          {valueText}
        </Text>
        <Icon name="chevron-down" tone="hint" />
      </Touchable>
      <OptionSheet isOpen={sheet.isOpen} onClose={sheet.close} title={label} {...listProps} />
    </Field>
  );
}
