import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AtsNote } from "@/api/reports";
import { Icon, Section, Text } from "@/components/ui";

import { useAtsMessage } from "./useAtsMessage";

export function PassedCheckList({ checks }: { checks: readonly AtsNote[] }) {
  const { t } = useTranslation();
  const translateMessage = useAtsMessage();
  if (checks.length === 0) return null;
  return (
    <Section title={t("report.passedChecks")}>
      {checks.map(({ message }) => (
        <View key={message.key} className="flex-row gap-row">
          <Icon name="checkmark-circle" tone="success" />
          <Text variant="small" tone="secondary" className="flex-1">
            {translateMessage(message)}
          </Text>
        </View>
      ))}
    </Section>
  );
}
