import { router } from "expo-router";
import { useState } from "react";

import type { JobPosting } from "@/api/jobs";
import { useErrorToast } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSaveAsJobDescriptionMutation } from "@/queries/jobs";
import { useMatchCv } from "@/queries/matchCv";

type FormPath = "/letter/new" | "/interview/new" | "/application/new";

function getFormParams(pathname: FormPath, job: JobPosting) {
  switch (pathname) {
    case "/interview/new":
      return { role: job.title, seniority: job.seniority ?? undefined };
    case "/application/new":
      return { title: job.title, company: job.company, jobUrl: job.url };
    default:
      return {};
  }
}

/** Opens a form that is prefilled with `job` and the CV that it is matched to. */
export function useJobShortcuts(job: JobPosting) {
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { cv } = useMatchCv();
  const saving = useSaveAsJobDescriptionMutation(job.externalId);
  const [requestedPath, setRequestedPath] = useState<FormPath | null>(null);

  function pushForm(pathname: FormPath, jobDescriptionId?: string) {
    router.push({
      pathname,
      params: { cvId: cv?.id, jobDescriptionId, ...getFormParams(pathname, job) },
    });
  }

  function openForm(pathname: FormPath) {
    // The tracker works offline, so its form opens without a job description too.
    const isTrackerForm = pathname === "/application/new";
    if (isTrackerForm && !isOnline) return pushForm(pathname);
    setRequestedPath(pathname);
    saving.mutate(undefined, {
      onSuccess: ({ id }) => pushForm(pathname, id),
      onError(error) {
        if (isTrackerForm) pushForm(pathname);
        else showError(error);
      },
    });
  }

  return { openForm, pendingPath: saving.isPending ? requestedPath : null };
}
