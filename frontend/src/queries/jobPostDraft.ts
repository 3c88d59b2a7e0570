import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useId } from "react";

import type { JobDescription } from "@/api/jobDescriptions";
import { useAccount } from "@/context/SessionContext";
import { getJobDescriptionQueryOptions } from "@/queries/jobDescriptions";

export type JobPost = Pick<JobDescription, "text" | "title" | "company">;

export const EMPTY_JOB_POST: JobPost = { text: "", title: "", company: "" };

/**
 * Stores the Job match form's unsent text on the device. `initialPostQuery` yields that draft,
 * else the job description `jobDescriptionId`, else an empty post.
 */
export function useJobPostDraft(jobDescriptionId: string | undefined) {
  const queryClient = useQueryClient();
  const { storage } = useAccount();
  const formId = useId();
  const storageKey = `match/draft/${jobDescriptionId ?? "new"}`;

  async function loadInitialPost(): Promise<JobPost> {
    const draft = await storage.read<JobPost>(storageKey);
    if (draft?.text || !jobDescriptionId) return draft ?? EMPTY_JOB_POST;
    const { text, title, company } = await queryClient.fetchQuery(
      getJobDescriptionQueryOptions(jobDescriptionId),
    );
    return { text, title, company };
  }

  // Without `formId`, a form lower in the stack would supply the draft from the time of its mount.
  const initialPostQuery = useQuery({
    queryKey: [storageKey, formId],
    queryFn: loadInitialPost,
    gcTime: 0,
  });
  const saveDraft = useCallback(
    (post: JobPost | null) =>
      void (post ? storage.write(storageKey, post) : storage.remove(storageKey)),
    [storage, storageKey],
  );
  return { initialPostQuery, saveDraft };
}
