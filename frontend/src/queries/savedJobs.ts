import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect } from "react";

import type { CvSummary } from "@/api/cvs";
import type { JobPosting } from "@/api/jobs";
import {
  createSavedJob,
  deleteSavedJob,
  fetchSavedJobs,
  fetchSkillGaps,
  type SavedJob,
  type SkillGapSummary,
} from "@/api/savedJobs";
import { jobQueryKeys } from "@/queries/jobs";
import { fetchForMatchCv, useMatchCv } from "@/queries/matchCv";
import { PERSISTED } from "@/queries/persistence";

/** The key omits the CV, so the shortlist stays readable offline after that CV changes. */
const SHORTLIST_KEY = [PERSISTED, "shortlist"] as const;

interface Shortlist {
  savedJobs: SavedJob[];
  skillGaps: SkillGapSummary | null;
  /** The CV that the match percents and `skillGaps` were calculated for. */
  cvId?: string;
  cvRevision?: number;
}

async function fetchShortlist(cv: CvSummary | undefined): Promise<Shortlist> {
  const [savedJobs, skillGaps] = await Promise.all([
    fetchSavedJobs(cv?.id),
    cv ? fetchSkillGaps(cv.id) : null,
  ]);
  return { savedJobs, skillGaps, cvId: cv?.id, cvRevision: cv?.revision };
}

function getShortlistQueryOptions(cv: CvSummary | undefined) {
  return queryOptions({
    queryKey: SHORTLIST_KEY,
    queryFn: ({ client }) => fetchForMatchCv(client, cv, fetchShortlist),
  });
}

function removeMatches(shortlist: Shortlist): Shortlist {
  const savedJobs = shortlist.savedJobs.map((savedJob) => ({
    ...savedJob,
    snapshot: { ...savedJob.snapshot, matchPercent: null, matchGrade: null },
  }));
  return { ...shortlist, savedJobs, skillGaps: null };
}

/** Returns the saved jobs, newest first. Matches that belong to another CV are left out. */
export function useShortlistQuery() {
  const { cv, isResolved } = useMatchCv();
  const cvId = cv?.id;
  const isFocused = useIsFocused();
  const { data, error, isFetching, refetch } = useQuery({
    ...getShortlistQueryOptions(cv),
    enabled: isResolved,
    select: useCallback(
      (shortlist: Shortlist) => (shortlist.cvId === cvId ? shortlist : removeMatches(shortlist)),
      [cvId],
    ),
  });
  const isOutdated = data !== undefined && (data.cvId !== cvId || data.cvRevision !== cv?.revision);

  useEffect(() => {
    if (isOutdated && isResolved && isFocused) void refetch();
  }, [isOutdated, isResolved, isFocused, refetch, cv]);

  return { data, error, isFetching, refetch };
}

/** Keeps a copy of the shortlist on the device, for offline reading. */
export function useShortlistSync(): void {
  const { cv, isResolved } = useMatchCv();
  useQuery({ ...getShortlistQueryOptions(cv), enabled: isResolved, notifyOnChangeProps: [] });
}

/** Resolves to the saved job, or to null after a removal. */
async function setJobSaved(job: JobPosting, isSaved: boolean): Promise<SavedJob | null> {
  // Unlike the response's snapshot, `job` has a match percent.
  if (isSaved) return { ...(await createSavedJob(job.externalId)), snapshot: job };
  await deleteSavedJob(job.externalId);
  return null;
}

export function useSetJobSavedMutation(job: JobPosting) {
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so the last tap decides.
    scope: { id: `savedJob/${job.externalId}` },
    mutationFn: (isSaved: boolean) => setJobSaved(job, isSaved),
    async onSuccess(savedJob) {
      await queryClient.cancelQueries({ queryKey: SHORTLIST_KEY });
      queryClient.setQueryData<Shortlist>(SHORTLIST_KEY, (shortlist) => {
        if (!shortlist) return undefined;
        const otherJobs = shortlist.savedJobs.filter(
          ({ externalId }) => externalId !== job.externalId,
        );
        return { ...shortlist, savedJobs: savedJob ? [savedJob, ...otherJobs] : otherJobs };
      });
      void queryClient.invalidateQueries({ queryKey: SHORTLIST_KEY });
      // An expired posting exists only as its snapshot.
      if (!savedJob)
        void queryClient.invalidateQueries({ queryKey: jobQueryKeys.item(job.externalId) });
    },
  });
}
