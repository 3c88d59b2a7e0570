import { useTranslation } from "react-i18next";

import { type PickerProps, ResourcePicker } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useCvListQuery } from "@/queries/cvs";

export function CvPicker({ label, ...pickerProps }: PickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const cvListQuery = useCvListQuery();
  return (
    <ResourcePicker
      label={label ?? t("cvs.pickerLabel")}
      icon="document-text-outline"
      query={cvListQuery}
      createOption={(cv) => ({
        value: cv.id,
        label: cv.title,
        description: t("cvs.row.edited", { date: formatDate(cv.updatedAt) }),
        icon: cv.parentCvId === null ? "document-text-outline" : "sparkles-outline",
      })}
      {...pickerProps}
    />
  );
}
