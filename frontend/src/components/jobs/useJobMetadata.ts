import { useTranslation } from "react-i18next";

import type { JobPosting } from "@/api/jobs";
import { useFormatters } from "@/hooks/useFormatters";

import type { Metadata } from "./MetadataItem";

export function useJobMetadata(job: JobPosting): { attributes: Metadata[]; postedDate: Metadata } {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const attributes: Metadata[] = [
    { icon: "location-outline", text: job.location },
    { icon: "globe-outline", text: job.remote ? t("jobs.remote") : "" },
    {
      icon: "briefcase-outline",
      text: job.seniority ? t(`common.seniority.${job.seniority}`) : "",
    },
  ];
  return {
    attributes: attributes.filter(({ text }) => text !== ""),
    postedDate: {
      icon: "time-outline",
      text: t("jobs.posted", { date: formatDate(job.postedAt) }),
    },
  };
}
