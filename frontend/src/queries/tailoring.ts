import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import {
  createTailoredCv,
  fetchTailoring,
  revertTailoredLine,
  type TailoredCvRequest,
} from "@/api/tailoring";
import { useRequestId } from "@/hooks/useRequestId";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import { cacheCv, cvQueryKeys, useCvQuery } from "@/queries/cvs";

const tailoringQueryKeys = {
  detail: (cvId: string) => [...cvQueryKeys.item(cvId), "tailoring"] as const,
};

/** Returns the changes and the match of a tailored CV, and refetches them when the CV is edited. */
export function useTailoringQuery(cvId: string) {
  const queryClient = useQueryClient();
  const cvRevision = useCvQuery(cvId).data?.revision ?? 0;
  const query = useQuery({
    queryKey: tailoringQueryKeys.detail(cvId),
    queryFn: () => fetchTailoring(cvId),
  });
  const isOutdated = query.data !== undefined && query.data.cv.revision < cvRevision;

  useEffect(() => {
    if (isOutdated)
      void queryClient.invalidateQueries({ queryKey: tailoringQueryKeys.detail(cvId) });
  }, [queryClient, cvId, cvRevision, isOutdated]);
  return query;
}

export function useCreateTailoredCvMutation() {
  const queryClient = useQueryClient();
  const flushCvDraft = useFlushCvDraft();
  const withRequestId = useRequestId();
  return useMutation({
    async mutationFn(input: Omit<TailoredCvRequest, "id">) {
      await flushCvDraft(input.cvId);
      return withRequestId(input, (id) => createTailoredCv({ id, ...input }));
    },
    onSuccess: (version) => cacheCv(queryClient, version),
  });
}

export function useRevertLineMutation(cvId: string) {
  const queryClient = useQueryClient();
  const flushCvDraft = useFlushCvDraft();
  return useMutation({
    // Mutations of one scope run in order, so an older response cannot replace a newer one.
    scope: { id: `revert/${cvId}` },
    async mutationFn(lineId: string) {
      await flushCvDraft(cvId);
      return revertTailoredLine(cvId, lineId);
    },
    async onSuccess(tailoring) {
      await queryClient.cancelQueries({ queryKey: tailoringQueryKeys.detail(cvId) });
      queryClient.setQueryData(tailoringQueryKeys.detail(cvId), tailoring);
      cacheCv(queryClient, tailoring.cv);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: cvQueryKeys.item(cvId) }),
  });
}
