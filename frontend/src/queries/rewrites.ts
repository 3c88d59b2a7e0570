import {
  type QueryClient,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import type { CvLine } from "@/api/cvs";
import { createRewrite, resolveRewrite, type Rewrite } from "@/api/rewrites";
import { useRequestId } from "@/hooks/useRequestId";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import { cacheCv, cvQueryKeys } from "@/queries/cvs";

const rewriteQueryKeys = {
  /** Under `cvQueryKeys.item`, so the data is stored on the device and deleted with its CV. */
  unresolved: (cvId: string) => [...cvQueryKeys.item(cvId), "unresolvedRewrites"] as const,
};

function addUnresolvedRewrite(queryClient: QueryClient, rewrite: Rewrite): void {
  queryClient.setQueryData<Rewrite[]>(
    rewriteQueryKeys.unresolved(rewrite.cvId),
    (rewrites = []) => [...rewrites.filter(({ id }) => id !== rewrite.id), rewrite],
  );
}

function removeUnresolvedRewrite(queryClient: QueryClient, rewrite: Rewrite): void {
  queryClient.setQueryData<Rewrite[]>(rewriteQueryKeys.unresolved(rewrite.cvId), (rewrites) =>
    rewrites?.filter(({ id }) => id !== rewrite.id),
  );
}

/** Returns the line's suggestion until it is accepted or discarded, also after a restart. */
export function useUnresolvedRewrite(
  cvId: string,
  lineId: string | undefined,
): Rewrite | undefined {
  const query = useQuery<Rewrite[]>({
    queryKey: rewriteQueryKeys.unresolved(cvId),
    queryFn: skipToken,
  });
  return query.data?.find((rewrite) => rewrite.lineId === lineId);
}

export function useCreateRewriteMutation(cvId: string) {
  const queryClient = useQueryClient();
  const flushCvDraft = useFlushCvDraft();
  const withRequestId = useRequestId();
  return useMutation({
    async mutationFn({ line, prompt }: { line: CvLine; prompt: string }) {
      await flushCvDraft(cvId);
      const sendRequest = (id: string) => createRewrite({ id, cvId, lineId: line.id, prompt });
      return withRequestId({ text: line.text, prompt }, sendRequest, line.id);
    },
    onSuccess: (rewrite) => addUnresolvedRewrite(queryClient, rewrite),
  });
}

export function useAcceptRewriteMutation(rewrite: Rewrite) {
  const queryClient = useQueryClient();
  const flushCvDraft = useFlushCvDraft();
  return useMutation({
    async mutationFn(text: string) {
      await flushCvDraft(rewrite.cvId);
      return resolveRewrite(rewrite.id, { accepted: true, text });
    },
    onSuccess({ cv }) {
      cacheCv(queryClient, cv);
      removeUnresolvedRewrite(queryClient, rewrite);
    },
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: cvQueryKeys.detail(rewrite.cvId) }),
  });
}

/** Discarding changes no text, so it takes effect at once, and also when the request fails. */
export function useDiscardRewriteMutation(rewrite: Rewrite) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => resolveRewrite(rewrite.id, { accepted: false }),
    onMutate: () => removeUnresolvedRewrite(queryClient, rewrite),
  });
}
