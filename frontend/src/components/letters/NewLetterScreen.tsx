import { useTranslation } from "react-i18next";

import { FirstCvPrompt } from "@/components/cvs/FirstCvPrompt";
import { LoadingState, QueryView, Screen } from "@/components/ui";
import { useCvListQuery } from "@/queries/cvs";
import { useJobPostDraft } from "@/queries/jobPostDraft";

import { NewLetterForm } from "./NewLetterForm";

export type NewLetterParams = { cvId?: string; jobDescriptionId?: string };

export function NewLetterScreen({ cvId, jobDescriptionId = "" }: NewLetterParams) {
  const { t } = useTranslation();
  const cvListQuery = useCvListQuery();
  // The unsent post is shared with the Job match form, so it is pasted only once.
  const { initialPostQuery, saveDraft } = useJobPostDraft();
  const initialCvId = cvId ?? cvListQuery.data?.find((cv) => cv.parentCvId === null)?.id;

  if (!initialCvId || !initialPostQuery.data) {
    return (
      <Screen title={t("letters.new.title")}>
        <QueryView query={cvListQuery}>
          {(cvs) => (cvs.length === 0 ? <FirstCvPrompt /> : <LoadingState />)}
        </QueryView>
      </Screen>
    );
  }
  return (
    <NewLetterForm
      saveDraft={saveDraft}
      initialValues={{
        ...initialPostQuery.data,
        cvId: initialCvId,
        jobSource: jobDescriptionId ? "saved" : "pasted",
        jobDescriptionId,
        tone: "formal",
        length: "standard",
      }}
    />
  );
}
