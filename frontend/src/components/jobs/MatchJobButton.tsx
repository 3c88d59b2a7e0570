import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, useErrorToast } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSaveAsJobDescriptionMutation } from "@/queries/jobs";
import { useMatchCv } from "@/queries/matchCv";
import { useCreateMatchMutation } from "@/queries/matches";

export function MatchJobButton({ externalId }: { externalId: string }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { cv, isResolved } = useMatchCv();
  const saving = useSaveAsJobDescriptionMutation(externalId);
  const matching = useCreateMatchMutation();

  function openResult(cvId: string, jobDescriptionId: string): void {
    matching.mutate(
      { cvId, jobDescriptionId },
      { onSuccess: ({ id }) => router.push(`/match/${id}`), onError: showError },
    );
  }

  function matchJob(): void {
    // Without a CV, the Job match screen asks for one.
    if (!cv) return router.push("/match");
    saving.mutate(undefined, { onSuccess: ({ id }) => openResult(cv.id, id), onError: showError });
  }

  return (
    <Button
      label={t("jobs.detail.match")}
      icon="locate-outline"
      isDisabled={!isOnline || !isResolved}
      isLoading={saving.isPending || matching.isPending}
      onPress={matchJob}
    />
  );
}
