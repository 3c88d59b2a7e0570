import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CvSummary } from "@/api/cvs";
import { Icon, Ring, RingValue, Text, Touchable } from "@/components/ui";
import { describeScore, MAX_SCORE } from "@/components/ui/describeScore";
import { useFormatters } from "@/hooks/useFormatters";

import { CvMenu } from "./CvMenu";

export function CvRow({ cv }: { cv: CvSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const isVersion = cv.parentCvId !== null;
  const score = cv.score ?? 0;
  const grade = cv.grade ?? undefined;
  const subtitle = t(isVersion ? "cvs.row.tailored" : "cvs.row.edited", {
    date: formatDate(cv.updatedAt),
  });
  const warning = cv.isReportOutdated ? t("cvs.row.outdated") : null;
  return (
    <View className="flex-row items-center gap-2">
      {isVersion && (
        <View className="ps-2">
          <Icon name="return-down-forward" tone="hint" />
        </View>
      )}
      <View className="flex-1 flex-row items-center rounded-row bg-surface pe-2">
        <Touchable
          accessibilityLabel={[cv.title, describeScore(t, score, grade), subtitle, warning]
            .filter(Boolean)
            .join(", ")}
          onPress={() => router.push(`/cv/${cv.id}`)}
          className="flex-1 flex-row items-center gap-row py-3.5 ps-4"
        >
          <Ring fraction={score / MAX_SCORE} size={48} grade={grade}>
            <RingValue text={formatNumber(score)} fontSize={17} />
          </Ring>
          <View className="flex-1 gap-0.5">
            <Text variant={isVersion ? "button" : "heading"} numberOfLines={2}>
              {cv.title}
            </Text>
            <Text variant="small" tone="tertiary">
              {subtitle}
            </Text>
            {warning !== null && (
              <Text variant="caption" tone="warning">
                {warning}
              </Text>
            )}
          </View>
        </Touchable>
        <CvMenu cv={cv} />
      </View>
    </View>
  );
}
