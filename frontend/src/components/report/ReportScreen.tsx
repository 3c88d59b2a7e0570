import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CvMenu } from "@/components/cvs/CvMenu";
import { Button, QueryView, Screen } from "@/components/ui";
import { useCvQuery } from "@/queries/cvs";
import { useCvReportQuery } from "@/queries/reports";
import { getExistingData } from "@/utils/queryData";

import { ReportContent } from "./ReportContent";

export function ReportScreen({ cvId }: { cvId: string }) {
  const { t } = useTranslation();
  const cvQuery = useCvQuery(cvId);
  const reportQuery = useCvReportQuery(cvId);
  const existingCv = getExistingData(cvQuery);
  return (
    <Screen
      title={existingCv?.title ?? t("report.title")}
      actions={existingCv && <CvMenu cv={existingCv} onDeleted={() => router.dismissTo("/cvs")} />}
      footer={
        existingCv && (
          <Button
            label={t("report.actions.match")}
            icon="locate-outline"
            onPress={() => router.push({ pathname: "/match", params: { cvId } })}
          />
        )
      }
      onRefresh={() => Promise.all([cvQuery.refetch(), reportQuery.refetch()])}
    >
      <QueryView query={cvQuery}>
        {(cv) => (
          <QueryView query={reportQuery}>
            {(report) => <ReportContent cv={cv} report={report} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
