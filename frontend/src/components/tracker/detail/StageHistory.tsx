import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Application } from "@/api/applications";
import { IconCircle, Section, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { getDatedHistory } from "@/utils/applications";

import { STAGE_STYLES } from "../stages";

export function StageHistory({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const changes = getDatedHistory(application).reverse();
  return (
    <Section title={t("tracker.detail.history")}>
      <View>
        {changes.map(({ stage, changedAt }, index) => {
          const name = t(`tracker.stages.${stage}`);
          const date = formatDate(changedAt);
          return (
            <View
              key={changes.length - index}
              accessible
              accessibilityLabel={[name, date].join(", ")}
            >
              {index > 0 && <View className="my-1 ms-[15px] h-3 w-0.5 rounded-full bg-border" />}
              <View className="flex-row items-center gap-row">
                <IconCircle name={STAGE_STYLES[stage].icon} tone={STAGE_STYLES[stage].tone} />
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-row">
                  <Text variant={index === 0 ? "bodyStrong" : "body"}>{name}</Text>
                  <Text variant="small" tone="tertiary">
                    {date}
                  </Text>
                </View>
              </View>
            </View>
          );
        })}
      </View>
    </Section>
  );
}
