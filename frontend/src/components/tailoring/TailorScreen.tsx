import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { MatchResult } from "@/api/matches";
import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { QueryView, Screen } from "@/components/ui";
import { useMatchQuery } from "@/queries/matches";
import { useCreateTailoredCvMutation } from "@/queries/tailoring";
import { triggerHaptic } from "@/utils/haptics";
import { getExistingData } from "@/utils/queryData";

import { KeywordChecklist } from "./KeywordChecklist";
import { TailoringRules } from "./TailoringRules";

interface CreateVersionButtonProps {
  match: MatchResult;
  confirmedKeywords: string[];
}

function CreateVersionButton({ match, confirmedKeywords }: CreateVersionButtonProps) {
  const { t } = useTranslation();
  const creation = useCreateTailoredCvMutation();
  const { cvId, jobDescriptionId } = match;
  return (
    <MeteredActionButton
      counter="tailoredCvs"
      isAiAction
      icon="sparkles"
      label={creation.isPending ? t("tailoring.creating") : t("tailoring.create")}
      action={() => creation.mutateAsync({ cvId, jobDescriptionId, confirmedKeywords })}
      onSuccess={(version) => {
        triggerHaptic("success");
        router.replace(`/cv/${version.id}/changes`);
      }}
    />
  );
}

export function TailorScreen({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const matchQuery = useMatchQuery(matchId);
  const existingMatch = getExistingData(matchQuery);
  const [confirmedKeywords, setConfirmedKeywords] = useState<string[]>([]);
  return (
    <Screen
      title={t("tailoring.title")}
      footer={
        existingMatch && (
          <CreateVersionButton match={existingMatch} confirmedKeywords={confirmedKeywords} />
        )
      }
    >
      <QueryView query={matchQuery}>
        {(match) => (
          <>
            <KeywordChecklist
              keywords={match.missingKeywords}
              confirmedKeywords={confirmedKeywords}
              onChange={setConfirmedKeywords}
            />
            <TailoringRules />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
