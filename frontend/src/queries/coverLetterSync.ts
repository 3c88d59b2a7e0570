import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { CoverLetter } from "@/api/coverLetters";
import {
  coverLetterQueryKeys,
  letterDraftSource,
  useCoverLetterListQuery,
} from "@/queries/coverLetters";
import { useDraftSync } from "@/queries/drafts";

function cacheIfNewer(queryClient: QueryClient, letter: CoverLetter): void {
  const queryKey = coverLetterQueryKeys.detail(letter.id);
  const cachedLetter = queryClient.getQueryData<CoverLetter>(queryKey);
  if (!cachedLetter || cachedLetter.revision < letter.revision) {
    queryClient.setQueryData(queryKey, letter);
  }
}

/** Keeps a copy of every letter on the device for offline reading, and sends unsaved edits. */
export function useCoverLetterSync(): void {
  const queryClient = useQueryClient();
  const { data: letters } = useCoverLetterListQuery();
  useDraftSync(letterDraftSource);

  useEffect(() => {
    if (!letters) return;
    for (const letter of letters) cacheIfNewer(queryClient, letter);
    queryClient.removeQueries({
      queryKey: coverLetterQueryKeys.details(),
      type: "inactive",
      predicate: ({ queryKey }) => !letters.some(({ id }) => id === queryKey.at(-1)),
    });
  }, [queryClient, letters]);
}
