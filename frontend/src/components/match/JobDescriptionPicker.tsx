import { useTranslation } from "react-i18next";

import { type PickerProps, ResourcePicker } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useJobDescriptionListQuery } from "@/queries/jobDescriptions";

import { createJobDescriptionOption } from "./jobDescriptionOption";

export function JobDescriptionPicker({ label, ...pickerProps }: PickerProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const jobListQuery = useJobDescriptionListQuery();
  return (
    <ResourcePicker
      label={label ?? t("match.savedJob")}
      icon="briefcase-outline"
      query={jobListQuery}
      createOption={(job) => createJobDescriptionOption(job, formatters)}
      {...pickerProps}
    />
  );
}
