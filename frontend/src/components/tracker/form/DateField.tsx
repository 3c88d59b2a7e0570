import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfToday } from "date-fns/endOfToday";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button, Field, Icon, Sheet, Text, Touchable } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { useLanguage } from "@/hooks/useLanguage";
import { getFormatLocale } from "@/locales/languages";
import { formatIsoDate } from "@/utils/applications";

interface DateFieldProps {
  label: string;
  /** A date-only value such as `2027-01-08`. */
  value: string;
  onChange: (value: string) => void;
}

/** Picks today or a past day: in a dialog on Android, and in a sheet with a calendar on iOS. */
export function DateField({ label, value, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const sheet = useDisclosure();
  const pickerProps = {
    // Unlike `new Date`, `parseISO` reads a date-only value in the device's time zone.
    value: parseISO(value),
    maximumDate: endOfToday(),
    onValueChange: (_event: unknown, date: Date) => onChange(formatIsoDate(date)),
  };

  function openPicker() {
    if (Platform.OS === "android") DateTimePickerAndroid.open(pickerProps);
    else sheet.open();
  }

  return (
    <Field label={label}>
      <Touchable
        accessibilityLabel={label}
        accessibilityValue={{ text: formatDate(value) }}
        onPress={openPicker}
        className="min-h-14 flex-row items-center gap-2.5 rounded-row border border-border bg-surface-icon px-4 py-2"
      >
        <Icon name="calendar-outline" tone="hint" />
        <Text className="flex-1">{formatDate(value)}</Text>
        <Icon name="chevron-down" tone="hint" />
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <DateTimePicker
          testID="date-picker"
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent.text}
          locale={getFormatLocale(language)}
          style={{ alignSelf: "center" }}
          {...pickerProps}
        />
        <Button label={t("common.done")} onPress={sheet.close} />
      </Sheet>
    </Field>
  );
}
