import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { FirstCvPrompt } from "@/components/cvs/FirstCvPrompt";
import { QueryView, Screen } from "@/components/ui";
import { useCvListQuery } from "@/queries/cvs";
import { useJobPostDraft } from "@/queries/jobPostDraft";

import { MatchForm } from "./MatchForm";

interface MatchFormScreenProps {
  cvId?: string;
  jobDescriptionId?: string;
}

export function MatchFormScreen({ cvId, jobDescriptionId }: MatchFormScreenProps) {
  const { t } = useTranslation();
  const cvListQuery = useCvListQuery();
  const { initialPostQuery, saveDraft } = useJobPostDraft(jobDescriptionId);
  const initialCvId = cvId ?? cvListQuery.data?.find((cv) => cv.parentCvId === null)?.id;

  function openResult(matchId: string): void {
    // With both inputs prefilled, Back returns to the screen that supplied them.
    if (cvId && jobDescriptionId) router.replace(`/match/${matchId}`);
    else router.push(`/match/${matchId}`);
  }

  if (initialCvId && initialPostQuery.data) {
    return (
      <MatchForm
        initialCvId={initialCvId}
        initialPost={initialPostQuery.data}
        saveDraft={saveDraft}
        onMatched={openResult}
      />
    );
  }
  return (
    <Screen title={t("match.title")}>
      <QueryView query={initialPostQuery}>
        {() => <QueryView query={cvListQuery}>{() => <FirstCvPrompt />}</QueryView>}
      </QueryView>
    </Screen>
  );
}
