import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createMatch, fetchMatch, type MatchRequest } from "@/api/matches";
import { useRequestId } from "@/hooks/useRequestId";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import { jobDescriptionQueryKeys } from "@/queries/jobDescriptions";

const matchQueryKeys = {
  all: ["matches"] as const,
  detail: (matchId: string) => [...matchQueryKeys.all, "detail", matchId] as const,
};

export function useMatchQuery(matchId: string) {
  return useQuery({ queryKey: matchQueryKeys.detail(matchId), queryFn: () => fetchMatch(matchId) });
}

export function useCreateMatchMutation() {
  const queryClient = useQueryClient();
  const withRequestId = useRequestId();
  const flushCvDraft = useFlushCvDraft();
  return useMutation({
    async mutationFn(input: Omit<MatchRequest, "id">) {
      await flushCvDraft(input.cvId);
      return withRequestId(input, (id) => createMatch({ id, ...input }));
    },
    onSuccess(match) {
      queryClient.setQueryData(matchQueryKeys.detail(match.id), match);
      void queryClient.invalidateQueries({ queryKey: jobDescriptionQueryKeys.list() });
    },
  });
}
