import { useTranslation } from "react-i18next";

import { QueryView, Screen } from "@/components/ui";
import { useCvQuery } from "@/queries/cvs";
import { getExistingData } from "@/utils/queryData";

import { CvExport } from "./CvExport";

export function ExportScreen({ cvId }: { cvId: string }) {
  const { t } = useTranslation();
  const cvQuery = useCvQuery(cvId);
  const cv = getExistingData(cvQuery);
  if (cv) return <CvExport savedCv={cv} />;
  return (
    <Screen title={t("export.title")}>
      <QueryView query={cvQuery}>{() => null}</QueryView>
    </Screen>
  );
}
