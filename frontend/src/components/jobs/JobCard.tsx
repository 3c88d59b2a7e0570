import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, DocumentText, Text, Touchable } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

import { CompanyAvatar } from "./CompanyAvatar";
import { MetadataItem } from "./MetadataItem";
import { type ListedJobProps, StarButton } from "./StarButton";
import { useJobMetadata } from "./useJobMetadata";

export const JobCard = memo(function JobCard({ job, isSaved, isExpired = false }: ListedJobProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const metadata = useJobMetadata(job);
  const percent = job.matchPercent === null ? null : formatPercent(job.matchPercent);
  const labelParts = [
    job.title,
    job.company,
    percent !== null && t("jobs.matchPercent", { percent }),
    ...metadata.map(({ text }) => text),
    isExpired && t("jobs.expired"),
  ];
  return (
    <View className="rounded-row bg-surface">
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(", ")}
        onPress={() =>
          router.push({ pathname: "/job/[externalId]", params: { externalId: job.externalId } })
        }
        className="gap-2 px-4 pb-2.5 pt-4"
      >
        <View className="flex-row items-center gap-row">
          <CompanyAvatar company={job.company} />
          <View className="flex-1 items-start gap-0.5">
            <DocumentText variant="button" numberOfLines={3} className="max-w-full">
              {job.title}
            </DocumentText>
            <DocumentText variant="small" tone="secondary" numberOfLines={1} className="max-w-full">
              {job.company}
            </DocumentText>
          </View>
          {percent !== null && (
            <View className="max-w-[30%] items-end">
              <Text variant="heading" tone={job.matchGrade ?? "primary"}>
                {percent}
              </Text>
              <Text variant="caption" tone="tertiary" numberOfLines={1}>
                {t("jobs.matchCaption")}
              </Text>
            </View>
          )}
        </View>
        <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 pb-1 pe-9 ps-1">
          {metadata.map((item) => (
            <MetadataItem key={item.icon} {...item} />
          ))}
          {isExpired && <Badge tone="warning" label={t("jobs.expired")} />}
        </View>
      </Touchable>
      <View className="absolute bottom-2.5 end-2">
        <StarButton job={job} isSaved={isSaved} isExpired={isExpired} />
      </View>
    </View>
  );
});
