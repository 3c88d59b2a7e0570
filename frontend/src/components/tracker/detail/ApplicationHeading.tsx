import { useTranslation } from "react-i18next";

import type { Application } from "@/api/applications";
import { JobHeading } from "@/components/jobs/JobHeading";
import type { Metadata } from "@/components/jobs/MetadataItem";
import { useFormatters } from "@/hooks/useFormatters";
import { useEditQueueState } from "@/queries/applications";

export function ApplicationHeading({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, title, company, appliedAt } = application;
  const isUnsynced = useEditQueueState(({ pendingEdits }) =>
    pendingEdits.some((edit) => edit.applicationId === id),
  );
  const dateItem: Metadata = {
    icon: "calendar-outline",
    text: t("tracker.detail.appliedOn", { date: formatDate(appliedAt) }),
  };
  const syncItem: Metadata = {
    icon: "cloud-upload-outline",
    text: t("tracker.sync.pending"),
    tone: "warning",
  };
  return (
    <JobHeading
      title={title}
      company={company}
      metadata={isUnsynced ? [dateItem, syncItem] : [dateItem]}
    />
  );
}
