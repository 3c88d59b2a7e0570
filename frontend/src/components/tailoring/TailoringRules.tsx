import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconCircle, Text } from "@/components/ui";

const RULES = [
  { name: "copy", icon: "copy-outline" },
  { name: "facts", icon: "shield-checkmark-outline" },
  { name: "review", icon: "arrow-undo-outline" },
] as const;

export function TailoringRules() {
  const { t } = useTranslation();
  return (
    <Card>
      {RULES.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-row">
          <IconCircle name={icon} tone="accent" size="small" />
          <Text variant="small" tone="secondary" className="flex-1">
            {t(`tailoring.rules.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
