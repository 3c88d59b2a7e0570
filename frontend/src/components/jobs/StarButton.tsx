import { useTranslation } from "react-i18next";

import type { JobPosting } from "@/api/jobs";
import { IconButton, useConfirm, useErrorToast, useToast } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSetJobSavedMutation } from "@/queries/savedJobs";

export interface ListedJobProps {
  job: JobPosting;
  isSaved: boolean;
  isExpired?: boolean;
  /** Offers Undo after a removal, for a list from which the job disappears. */
  hasUndo?: boolean;
}

export function StarButton({ job, isSaved, isExpired = false, hasUndo = false }: ListedJobProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const saving = useSetJobSavedMutation(job);
  const isStarred = saving.isPending ? saving.variables : isSaved;

  function confirmRemoval() {
    return confirm({
      title: t("jobs.shortlist.removeExpiredTitle"),
      message: t("jobs.shortlist.removeExpiredMessage"),
      confirmLabel: t("jobs.shortlist.removeExpiredAction"),
      isDestructive: true,
    });
  }

  // Unlike the callbacks of `mutate`, `mutateAsync` also settles after this button unmounts.
  function addJob() {
    saving.mutateAsync(true).catch(showError);
  }

  function offerUndo() {
    const action = { label: t("common.undo"), onPress: addJob };
    showToast({ tone: "info", message: t("jobs.shortlist.removed"), action });
  }

  async function removeJob() {
    if (isExpired && !(await confirmRemoval())) return;
    await saving.mutateAsync(false);
    if (hasUndo && !isExpired) offerUndo();
  }

  return (
    <IconButton
      icon={isStarred ? "star" : "star-outline"}
      tone={isStarred ? "warning" : "tertiary"}
      label={t(isStarred ? "jobs.shortlist.remove" : "jobs.shortlist.add", { title: job.title })}
      isDisabled={!isOnline}
      onPress={isStarred ? () => void removeJob().catch(showError) : addJob}
    />
  );
}
