import { useQuery } from "@tanstack/react-query";
import { useCallback, useId } from "react";

import type { JobDescription } from "@/api/jobDescriptions";
import { useAccount } from "@/context/SessionContext";

const STORAGE_KEY = "match/draft";

export type JobPost = Pick<JobDescription, "text" | "title" | "company">;

export const EMPTY_JOB_POST: JobPost = { text: "", title: "", company: "" };

/** Stores the Job match form's unsent text on the device. */
export function useJobPostDraft() {
  const { storage } = useAccount();
  const formId = useId();

  // Without `formId`, a form lower in the stack would supply the draft from the time of its mount.
  const initialPostQuery = useQuery({
    queryKey: [STORAGE_KEY, formId],
    queryFn: async () => (await storage.read<JobPost>(STORAGE_KEY)) ?? EMPTY_JOB_POST,
    gcTime: 0,
  });
  const saveDraft = useCallback(
    (post: JobPost | null) =>
      void (post ? storage.write(STORAGE_KEY, post) : storage.remove(STORAGE_KEY)),
    [storage],
  );
  return { initialPostQuery, saveDraft };
}
