import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCvListQuery } from "@/queries/cvs";

import { UploadCvButton } from "./UploadCvButton";

/** Returns the pinned upload button, or null while the list's empty state shows its own. */
export function useCvListFooter(): ReactNode {
  const { t } = useTranslation();
  const { data: cvs = [] } = useCvListQuery();
  return cvs.length > 0 ? <UploadCvButton label={t("cvs.upload.action")} /> : null;
}
