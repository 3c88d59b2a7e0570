import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { announce } from "@/utils/announce";

import { IconButton } from "./IconButton";
import { RowText } from "./RowText";
import { Text } from "./Text";

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    announce(t("ui.number", { value: nextValue }));
  }

  return (
    <View className="min-h-14 flex-row items-center gap-1 rounded-row bg-surface py-1.5 pe-1.5 ps-5">
      <RowText title={label} />
      <IconButton
        icon="remove"
        variant="filled"
        label={t("ui.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" className="min-w-9">
        {t("ui.number", { value })}
      </Text>
      <IconButton
        icon="add"
        variant="filled"
        label={t("ui.increase", { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
