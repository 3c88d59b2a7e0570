import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createMatch, fetchMatch, type MatchRequest } from "@/api/matches";
import { useRequestId } from "@/hooks/useRequestId";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import { jobDescriptionKeys } from "@/queries/jobDescriptions";

const matchKeys = {
  all: ["matches"] as const,
  detail: (matchId: string) => [...matchKeys.all, "detail", matchId] as const,
};

export function useMatchQuery(matchId: string) {
  return useQuery({ queryKey: matchKeys.detail(matchId), queryFn: () => fetchMatch(matchId) });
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
      queryClient.setQueryData(matchKeys.detail(match.id), match);
      void queryClient.invalidateQueries({ queryKey: jobDescriptionKeys.list() });
    },
  });
}
