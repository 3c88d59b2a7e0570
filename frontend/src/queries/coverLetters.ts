import { type QueryClient, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  type CoverLetter,
  createCoverLetter,
  type CreateLetterRequest,
  deleteCoverLetter,
  fetchCoverLetter,
  fetchCoverLetters,
  regenerateCoverLetter,
  type RegenerateLetterRequest,
  updateCoverLetter,
} from "@/api/coverLetters";
import { hasErrorCode } from "@/api/errors";
import { useRequestId } from "@/hooks/useRequestId";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import type { DraftSource } from "@/queries/drafts";
import { PERSISTED } from "@/queries/persistence";

export type LetterContent = Pick<CoverLetter, "body" | "senderName" | "contactLines">;

export const coverLetterQueryKeys = {
  all: [PERSISTED, "coverLetters"] as const,
  list: () => [...coverLetterQueryKeys.all, "list"] as const,
  details: () => [...coverLetterQueryKeys.all, "detail"] as const,
  detail: (letterId: string) => [...coverLetterQueryKeys.details(), letterId] as const,
};

/** Returns every letter with its text, newest first. */
export function useCoverLetterListQuery() {
  return useQuery({ queryKey: coverLetterQueryKeys.list(), queryFn: fetchCoverLetters });
}

export function useCoverLetterQuery(letterId: string) {
  return useQuery({
    queryKey: coverLetterQueryKeys.detail(letterId),
    queryFn: () => fetchCoverLetter(letterId),
  });
}

function updateCachedList(
  queryClient: QueryClient,
  update: (letters: CoverLetter[]) => CoverLetter[],
): void {
  const queryKey = coverLetterQueryKeys.list();
  queryClient.setQueryData<CoverLetter[]>(queryKey, (letters) => letters && update(letters));
  // A fetch that started before the change would overwrite it with older data.
  if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
}

/** Caches a created or changed letter. */
function cacheCoverLetter(queryClient: QueryClient, letter: CoverLetter): void {
  void queryClient.cancelQueries({ queryKey: coverLetterQueryKeys.detail(letter.id) });
  queryClient.setQueryData(coverLetterQueryKeys.detail(letter.id), letter);
  updateCachedList(queryClient, (letters) =>
    letters.some(({ id }) => id === letter.id)
      ? letters.map((listed) => (listed.id === letter.id ? letter : listed))
      : [letter, ...letters],
  );
}

export const letterDraftSource: DraftSource<CoverLetter, LetterContent> = {
  name: "coverLetters",
  selectContent: ({ body, senderName, contactLines }) => ({ body, senderName, contactLines }),
  fetchDocument: fetchCoverLetter,
  saveContent: (id, content, baseRevision) => updateCoverLetter(id, { ...content, baseRevision }),
  getQueryKey: coverLetterQueryKeys.detail,
  cacheDocument: cacheCoverLetter,
};

export function useCreateCoverLetterMutation() {
  const queryClient = useQueryClient();
  const withRequestId = useRequestId();
  const flushCvDraft = useFlushCvDraft();
  return useMutation({
    async mutationFn(input: Omit<CreateLetterRequest, "id">) {
      await flushCvDraft(input.cvId);
      return withRequestId(input, (id) => createCoverLetter({ id, ...input }));
    },
    onSuccess: (letter) => cacheCoverLetter(queryClient, letter),
  });
}

export function useRegenerateCoverLetterMutation(letterId: string) {
  const queryClient = useQueryClient();
  const withRequestId = useRequestId();
  const flushCvDraft = useFlushCvDraft();
  return useMutation({
    async mutationFn({ baseRevision, ...options }: Required<Omit<RegenerateLetterRequest, "id">>) {
      await flushCvDraft(options.cvId);
      // A refetch after a lost response changes `baseRevision`, but Retry must keep its id.
      return withRequestId(options, (id) =>
        regenerateCoverLetter(letterId, { id, baseRevision, ...options }),
      );
    },
    onSuccess: (letter) => cacheCoverLetter(queryClient, letter),
    onError(error) {
      if (!hasErrorCode(error, "edit_conflict")) return;
      void queryClient.invalidateQueries({ queryKey: coverLetterQueryKeys.detail(letterId) });
    },
  });
}

export function useDeleteCoverLetterMutation(letterId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteCoverLetter(letterId),
    onSuccess() {
      queryClient.removeQueries({ queryKey: coverLetterQueryKeys.detail(letterId) });
      updateCachedList(queryClient, (letters) => letters.filter(({ id }) => id !== letterId));
    },
  });
}
