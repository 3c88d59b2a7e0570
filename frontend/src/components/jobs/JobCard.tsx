import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Text, Touchable } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

import { CompanyAvatar } from "./CompanyAvatar";
import { JobCardText } from "./JobCardText";
import { MetadataItem } from "./MetadataItem";
import { type ListedJobProps, StarButton } from "./StarButton";
import { useJobMetadata } from "./useJobMetadata";

export const JobCard = memo(function JobCard(props: ListedJobProps) {
  const { job, isExpired = false } = props;
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { attributes, postedDate } = useJobMetadata(job);
  const percent = job.matchPercent === null ? null : formatPercent(job.matchPercent);
  const labelParts = [
    job.title,
    job.company,
    percent !== null && t("jobs.matchPercent", { percent }),
    ...attributes.map(({ text }) => text),
    postedDate.text,
    isExpired && t("jobs.expired"),
  ];
  return (
    <View className="rounded-row bg-surface">
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(", ")}
        onPress={() =>
          router.push({ pathname: "/job/[externalId]", params: { externalId: job.externalId } })
        }
        className="gap-1 px-4 pb-1.5 pt-4"
      >
        <View className="flex-row items-center gap-row">
          <CompanyAvatar company={job.company} />
          <JobCardText title={job.title} company={job.company} date={job.postedAt} />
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
        <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 py-1.5 pe-9 ps-1">
          {attributes.map((item) => (
            <MetadataItem key={item.icon} numberOfLines={2} {...item} />
          ))}
          {isExpired && <Badge tone="warning" label={t("jobs.expired")} />}
        </View>
      </Touchable>
      <View className="absolute bottom-1 end-2">
        <StarButton {...props} />
      </View>
    </View>
  );
});
