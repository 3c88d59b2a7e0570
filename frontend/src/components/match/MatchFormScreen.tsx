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

  if (initialCvId && initialPostQuery.data) {
    return (
      <MatchForm
        initialCvId={initialCvId}
        initialPost={initialPostQuery.data}
        saveDraft={saveDraft}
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
