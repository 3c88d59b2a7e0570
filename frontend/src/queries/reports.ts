import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createReport, fetchLatestReport } from "@/api/reports";
import { useRequestId } from "@/hooks/useRequestId";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import { cvQueryKeys } from "@/queries/cvs";

export function getReportQueryOptions(cvId: string) {
  return queryOptions({
    queryKey: cvQueryKeys.report(cvId),
    queryFn: () => fetchLatestReport(cvId),
  });
}

export function useCvReportQuery(cvId: string) {
  return useQuery(getReportQueryOptions(cvId));
}

export function useScoreCvMutation(cvId: string) {
  const queryClient = useQueryClient();
  const withRequestId = useRequestId();
  const flushCvDraft = useFlushCvDraft();
  return useMutation({
    async mutationFn() {
      await flushCvDraft(cvId);
      return withRequestId(cvId, (id) => createReport(cvId, id));
    },
    async onSuccess(report) {
      await queryClient.cancelQueries({ queryKey: cvQueryKeys.report(cvId) });
      queryClient.setQueryData(cvQueryKeys.report(cvId), report);
      void queryClient.invalidateQueries({ queryKey: cvQueryKeys.detail(cvId) });
      void queryClient.invalidateQueries({ queryKey: cvQueryKeys.list() });
    },
  });
}
