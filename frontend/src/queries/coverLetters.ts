import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  type CoverLetter,
  createCoverLetter,
  type CreateLetterRequest,
  deleteCoverLetter,
  fetchCoverLetter,
  fetchCoverLetters,
  regenerateCoverLetter,
  type RegenerateLetterRequest,
} from "@/api/coverLetters";
import { hasErrorCode } from "@/api/errors";
import { useRequestId } from "@/hooks/useRequestId";
import { PERSISTED } from "@/queries/persistence";

export const coverLetterKeys = {
  all: [PERSISTED, "coverLetters"] as const,
  list: () => [...coverLetterKeys.all, "list"] as const,
  details: () => [...coverLetterKeys.all, "detail"] as const,
  detail: (letterId: string) => [...coverLetterKeys.details(), letterId] as const,
};

/** Returns every letter with its text, newest first. */
export function useCoverLetterListQuery() {
  return useQuery({ queryKey: coverLetterKeys.list(), queryFn: fetchCoverLetters });
}

export function getCoverLetterQueryOptions(letterId: string) {
  return queryOptions({
    queryKey: coverLetterKeys.detail(letterId),
    queryFn: () => fetchCoverLetter(letterId),
  });
}

function updateCachedList(
  queryClient: QueryClient,
  update: (letters: CoverLetter[]) => CoverLetter[],
): void {
  const queryKey = coverLetterKeys.list();
  queryClient.setQueryData<CoverLetter[]>(queryKey, (letters) => letters && update(letters));
  // A fetch that started before the change would overwrite it with older data.
  if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
}

/** Caches a created or changed letter. */
export function cacheCoverLetter(queryClient: QueryClient, letter: CoverLetter): void {
  void queryClient.cancelQueries({ queryKey: coverLetterKeys.detail(letter.id) });
  queryClient.setQueryData(coverLetterKeys.detail(letter.id), letter);
  updateCachedList(queryClient, (letters) =>
    letters.some(({ id }) => id === letter.id)
      ? letters.map((listed) => (listed.id === letter.id ? letter : listed))
      : [letter, ...letters],
  );
}

export function useCreateCoverLetterMutation() {
  const queryClient = useQueryClient();
  const withRequestId = useRequestId();
  return useMutation({
    mutationFn: (input: Omit<CreateLetterRequest, "id">) =>
      withRequestId(input, (id) => createCoverLetter({ id, ...input })),
    onSuccess: (letter) => cacheCoverLetter(queryClient, letter),
  });
}

export function useRegenerateCoverLetterMutation(letterId: string) {
  const queryClient = useQueryClient();
  const withRequestId = useRequestId();
  return useMutation({
    mutationFn: (input: Omit<RegenerateLetterRequest, "id">) =>
      withRequestId(input, (id) => regenerateCoverLetter(letterId, { id, ...input })),
    onSuccess: (letter) => cacheCoverLetter(queryClient, letter),
    onError(error) {
      if (!hasErrorCode(error, "edit_conflict")) return;
      void queryClient.invalidateQueries({ queryKey: coverLetterKeys.detail(letterId) });
    },
  });
}

export function useDeleteCoverLetterMutation(letterId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      deleteCoverLetter(letterId).catch((error: unknown) => {
        // A 404 follows a lost response or a deletion on another device.
        if (!hasErrorCode(error, "not_found")) throw error;
      }),
    onSuccess() {
      queryClient.removeQueries({ queryKey: coverLetterKeys.detail(letterId) });
      updateCachedList(queryClient, (letters) => letters.filter(({ id }) => id !== letterId));
    },
  });
}
