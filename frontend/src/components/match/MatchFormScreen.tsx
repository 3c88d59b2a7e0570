import { useTranslation } from "react-i18next";

import { FirstCvPrompt } from "@/components/cvs/FirstCvPrompt";
import { QueryView, Screen } from "@/components/ui";
import { useCvListQuery } from "@/queries/cvs";
import { useJobPostDraft } from "@/queries/jobPostDraft";

import { MatchForm } from "./MatchForm";

export function MatchFormScreen({ cvId }: { cvId?: string }) {
  const { t } = useTranslation();
  const cvListQuery = useCvListQuery();
  const { initialPostQuery, saveDraft } = useJobPostDraft();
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
