import { useTranslation } from "react-i18next";

import { QueryStateScreen } from "@/components/ui";
import { useCvQuery } from "@/queries/cvs";
import { getExistingData } from "@/utils/queryData";

import { CvExport } from "./CvExport";

export function ExportScreen({ cvId }: { cvId: string }) {
  const { t } = useTranslation();
  const cvQuery = useCvQuery(cvId);
  const cv = getExistingData(cvQuery);
  if (cv) return <CvExport savedCv={cv} />;
  return <QueryStateScreen title={t("export.title")} query={cvQuery} />;
}
