import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InterviewProgress } from "@/api/interviews";
import { buildSetupHref } from "@/components/interviews/buildSetupHref";
import { Button, Card, IconCircle, Text } from "@/components/ui";

/** The weakest dimension of the recent interviews, with a way to practise it. */
export function FocusCard({ focus }: { focus: NonNullable<InterviewProgress["focus"]> }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View accessible className="flex-row items-center gap-row">
        <IconCircle name="locate-outline" tone="accent" size="medium" />
        <View className="flex-1 gap-0.5">
          <Text variant="caption" tone="tertiary">
            {t("interviews.progress.weakest")}
          </Text>
          <Text variant="heading">
            {t("interviews.namedScore", {
              name: t(`interviews.scores.${focus.dimension}`),
              score: focus.meanScore,
            })}
          </Text>
        </View>
      </View>
      <Text variant="small" tone="secondary">
        {t(`interviews.progress.tips.${focus.dimension}`)}
      </Text>
      <Button
        variant="secondary"
        size="compact"
        icon="refresh"
        label={t("interviews.practiseAgain")}
        onPress={() => router.push(buildSetupHref(focus.latestInterview))}
      />
    </Card>
  );
}
