import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, QueryView, Screen } from "@/components/ui";
import { useCvQuery } from "@/queries/cvs";
import { getExistingData } from "@/utils/queryData";

import { ExtractedText } from "./ExtractedText";

export function AtsTextScreen({ cvId }: { cvId: string }) {
  const { t } = useTranslation();
  const cvQuery = useCvQuery(cvId);
  return (
    <Screen
      title={t("report.atsText.title")}
      isScrollable={false}
      footer={
        getExistingData(cvQuery) && (
          <Button
            label={t("report.actions.edit")}
            icon="create-outline"
            onPress={() => router.push(`/cv/${cvId}/edit`)}
          />
        )
      }
    >
      <QueryView query={cvQuery}>
        {(cv) => <ExtractedText cv={cv} onRefresh={cvQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
