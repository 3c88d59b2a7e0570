import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CvSummary } from "@/api/cvs";
import { Icon, Ring, RingValue, Text, Touchable } from "@/components/ui";
import { describeScore, MAX_SCORE } from "@/components/ui/describeScore";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayoutDirection } from "@/hooks/useLayoutDirection";
import { isolateText } from "@/utils/textDirection";

import { CvMenu } from "./CvMenu";

export function CvRow({ cv }: { cv: CvSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatShortDate } = useFormatters();
  const direction = useLayoutDirection();
  const isVersion = cv.parentCvId !== null;
  const score = cv.score ?? 0;
  const grade = cv.grade ?? undefined;
  const subtitle = isVersion
    ? t("cvs.row.tailored", { date: formatShortDate(cv.updatedAt) })
    : t("cvs.row.edited", { date: formatDate(cv.updatedAt) });
  const warning = cv.isReportOutdated ? t("cvs.row.outdated") : null;
  return (
    <View className="flex-row items-center gap-2">
      {isVersion && <Icon name="return-down-forward" tone="hint" />}
      <View className="flex-1 flex-row items-center rounded-row bg-surface pe-2">
        <Touchable
          accessibilityLabel={[cv.title, describeScore(t, score, grade), subtitle, warning]
            .filter(Boolean)
            .join(", ")}
          onPress={() => router.push(`/cv/${cv.id}`)}
          className="flex-1 flex-row items-center gap-row py-3.5 ps-4"
        >
          <Ring fraction={score / MAX_SCORE} size={isVersion ? 40 : 48} grade={grade}>
            <RingValue text={formatNumber(score)} fontSize={isVersion ? 15 : 17} />
          </Ring>
          <View className="flex-1 gap-0.5">
            <Text variant={isVersion ? "bodyStrong" : "heading"} numberOfLines={3}>
              {isolateText(cv.title, direction)}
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
