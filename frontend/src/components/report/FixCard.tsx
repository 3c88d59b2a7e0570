import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AtsFix } from "@/api/reports";
import { Badge, Card, Icon, Text } from "@/components/ui";

import { getFixDestination } from "./fixDestination";
import { useAtsMessage } from "./useAtsMessage";

const PRIORITY_TONES = { high: "danger", medium: "warning", low: "info" } as const;

export function FixCard({ cvId, fix }: { cvId: string; fix: AtsFix }) {
  const { t } = useTranslation();
  const translateMessage = useAtsMessage();
  const message = translateMessage(fix.message);
  const priority = t(`report.priorities.${fix.priority}`);
  const section = t(`report.sections.${fix.section}`);
  const points = t("report.fixes.points", { count: fix.scoreDelta });
  return (
    <Card
      accessibilityLabel={t("report.fixes.label", { priority, section, points, message })}
      onPress={() => router.push(getFixDestination(cvId, fix))}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge label={priority} tone={PRIORITY_TONES[fix.priority]} />
        <Text variant="label" tone="tertiary" className="grow">
          {section}
        </Text>
        <Text variant="label" tone="success">
          {points}
        </Text>
      </View>
      <View className="-me-1 flex-row items-center gap-2">
        <Text tone="secondary" className="flex-1">
          {message}
        </Text>
        <Icon name="chevron-forward" tone="hint" />
      </View>
    </Card>
  );
}
