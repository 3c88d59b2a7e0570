import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Tailoring } from "@/api/tailoring";
import { MatchShortcuts } from "@/components/match/MatchShortcuts";
import { ActionTiles, Banner, Button, QueryView, Screen, Section } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useTailoringQuery } from "@/queries/tailoring";
import { getExistingData } from "@/utils/queryData";

import { ChangeCard } from "./ChangeCard";
import { MatchComparison } from "./MatchComparison";

function ChangeList({ tailoring: { cv, changes, warnings } }: { tailoring: Tailoring }) {
  const { t } = useTranslation();
  const { formatDetails } = useFormatters();
  const omittedTerms = formatDetails(warnings.map(({ value }) => value));
  return (
    <Section
      title={t("tailoring.changes.title")}
      description={
        changes.length > 0 ? t("tailoring.changes.description") : t("tailoring.changes.none")
      }
    >
      {changes.map((change) => (
        <ChangeCard key={change.lineId} cv={cv} change={change} />
      ))}
      {warnings.length > 0 && (
        <Banner tone="info" message={t("tailoring.changes.omitted", { terms: omittedTerms })} />
      )}
    </Section>
  );
}

function ChangesContent({ tailoring }: { tailoring: Tailoring }) {
  const { t } = useTranslation();
  const { jobTitle: title, company } = tailoring;
  const { id: cvId, jobDescriptionId } = tailoring.cv;
  return (
    <>
      <MatchComparison tailoring={tailoring} />
      <ActionTiles
        actions={[
          {
            label: t("report.actions.edit"),
            icon: "create-outline",
            onPress: () => router.push(`/cv/${cvId}/edit`),
          },
          {
            label: t("report.title"),
            icon: "speedometer-outline",
            onPress: () => router.push(`/cv/${cvId}`),
          },
        ]}
      />
      <ChangeList tailoring={tailoring} />
      {jobDescriptionId && <MatchShortcuts match={{ cvId, jobDescriptionId, title, company }} />}
    </>
  );
}

export function ChangesScreen({ cvId }: { cvId: string }) {
  const { t } = useTranslation();
  const tailoringQuery = useTailoringQuery(cvId);
  return (
    <Screen
      title={t("tailoring.resultTitle")}
      onRefresh={tailoringQuery.refetch}
      footer={
        getExistingData(tailoringQuery) && (
          <Button
            icon="download-outline"
            label={t("report.actions.export")}
            onPress={() => router.push(`/cv/${cvId}/export`)}
          />
        )
      }
    >
      <QueryView query={tailoringQuery}>
        {(tailoring) => <ChangesContent tailoring={tailoring} />}
      </QueryView>
    </Screen>
  );
}
