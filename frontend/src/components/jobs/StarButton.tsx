import { useTranslation } from "react-i18next";

import type { JobPosting } from "@/api/jobs";
import { IconButton, useConfirm, useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSetJobSavedMutation } from "@/queries/savedJobs";

export interface ListedJobProps {
  job: JobPosting;
  isSaved: boolean;
  isExpired?: boolean;
}

export function StarButton({ job, isSaved, isExpired = false }: ListedJobProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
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

  async function toggleStar() {
    if (isExpired && !(await confirmRemoval())) return;
    // Unlike the callbacks of `mutate`, this also reports a failure after the screen is closed.
    await saving.mutateAsync(!isStarred).catch((error: unknown) => {
      showToast({ tone: "danger", message: getErrorMessage(error) });
    });
  }

  return (
    <IconButton
      icon={isStarred ? "star" : "star-outline"}
      tone={isStarred ? "warning" : "tertiary"}
      label={t(isStarred ? "jobs.shortlist.remove" : "jobs.shortlist.add", { title: job.title })}
      isDisabled={!isOnline}
      onPress={() => void toggleStar()}
    />
  );
}
