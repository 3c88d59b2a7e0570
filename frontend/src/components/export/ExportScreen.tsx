import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { QueryView, Screen } from "@/components/ui";
import { useCvQuery } from "@/queries/cvs";

import { CvExport } from "./CvExport";

export function ExportScreen({ cvId }: { cvId: string }) {
  const { t } = useTranslation();
  const cvQuery = useCvQuery(cvId);
  if (cvQuery.data && !hasErrorCode(cvQuery.error, "not_found")) {
    return <CvExport savedCv={cvQuery.data} />;
  }
  return (
    <Screen title={t("export.title")}>
      <QueryView query={cvQuery}>{() => null}</QueryView>
    </Screen>
  );
}
