import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createRewrite, resolveRewrite, type Rewrite } from "@/api/rewrites";
import { useRequestId } from "@/hooks/useRequestId";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import { cacheCv, cvKeys } from "@/queries/cvs";

type LineReference = Pick<Rewrite, "cvId" | "lineId">;

export const rewriteKeys = {
  unresolved: ({ cvId, lineId }: LineReference) => ["rewrites", cvId, lineId] as const,
};

/** Returns the line's suggestion until it is accepted or discarded. It outlives the sheet. */
export function useUnresolvedRewrite(line: LineReference): Rewrite | null {
  const query = useQuery<Rewrite | null>({
    queryKey: rewriteKeys.unresolved(line),
    queryFn: skipToken,
    gcTime: Infinity,
  });
  return query.data ?? null;
}

export function useCreateRewriteMutation(line: LineReference) {
  const queryClient = useQueryClient();
  const flushCvDraft = useFlushCvDraft();
  const withRequestId = useRequestId();
  return useMutation({
    async mutationFn(prompt: string) {
      await flushCvDraft(line.cvId);
      return withRequestId(prompt, (id) => createRewrite({ id, prompt, ...line }));
    },
    onSuccess: (rewrite) => queryClient.setQueryData(rewriteKeys.unresolved(rewrite), rewrite),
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
      queryClient.setQueryData(rewriteKeys.unresolved(rewrite), null);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: cvKeys.detail(rewrite.cvId) }),
  });
}

/** Discarding changes no text, so it takes effect at once, and also when the request fails. */
export function useDiscardRewriteMutation(rewrite: Rewrite) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => resolveRewrite(rewrite.id, { accepted: false }),
    onMutate: () => queryClient.setQueryData(rewriteKeys.unresolved(rewrite), null),
  });
}
