import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  type AnswerSubmission,
  deleteInterview,
  endInterview,
  fetchAnswerAudio,
  fetchInterview,
  fetchInterviewProgress,
  fetchInterviewSummaries,
  type Interview,
  startInterview,
  type StartInterviewRequest,
  submitAnswer,
} from "@/api/interviews";
import { useAccount } from "@/context/SessionContext";
import { useRequestId } from "@/hooks/useRequestId";
import { billingQueryKeys } from "@/queries/billing";
import { useFlushCvDraft } from "@/queries/cvDrafts";
import { useServerEvent } from "@/queries/events";
import { PERSISTED } from "@/queries/persistence";
import { RecordingStore } from "@/services/RecordingStore";

export const interviewQueryKeys = {
  all: [PERSISTED, "interviews"] as const,
  overview: () => [...interviewQueryKeys.all, "overview"] as const,
  summaries: () => [...interviewQueryKeys.overview(), "summaries"] as const,
  progress: () => [...interviewQueryKeys.overview(), "progress"] as const,
  detail: (id: string) => [...interviewQueryKeys.all, "detail", id] as const,
};

async function storeInterview(queryClient: QueryClient, interview: Interview): Promise<void> {
  // A refetch that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: interviewQueryKeys.detail(interview.id) });
  queryClient.setQueryData(interviewQueryKeys.detail(interview.id), interview);
  void queryClient.invalidateQueries({ queryKey: interviewQueryKeys.overview() });
}

export function useInterviewSummariesQuery() {
  return useInfiniteQuery({
    queryKey: interviewQueryKeys.summaries(),
    queryFn: ({ pageParam }) => fetchInterviewSummaries(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}

export function useInterviewProgressQuery() {
  return useQuery({ queryKey: interviewQueryKeys.progress(), queryFn: fetchInterviewProgress });
}

export function useInterviewQuery(id: string) {
  return useQuery({ queryKey: interviewQueryKeys.detail(id), queryFn: () => fetchInterview(id) });
}

export function useStartInterviewMutation() {
  const queryClient = useQueryClient();
  const withRequestId = useRequestId();
  const flushCvDraft = useFlushCvDraft();
  return useMutation({
    async mutationFn(input: Omit<StartInterviewRequest, "id">) {
      if (input.cvId) await flushCvDraft(input.cvId);
      return withRequestId(input, (id) => startInterview({ id, ...input }));
    },
    onSuccess: (interview) => storeInterview(queryClient, interview),
  });
}

export function useSubmitAnswerMutation(interviewId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (submission: AnswerSubmission) => submitAnswer(interviewId, submission),
    onSuccess: (interview) => storeInterview(queryClient, interview),
    onError: () => void queryClient.invalidateQueries({ queryKey: interviewQueryKeys.all }),
  });
}

export function useEndInterviewMutation(id: string) {
  const queryClient = useQueryClient();
  const account = useAccount();
  return useMutation({
    mutationFn: () => endInterview(id),
    onSuccess: async (interview) => {
      await new RecordingStore(account, id).deleteUnsent();
      await storeInterview(queryClient, interview);
      void queryClient.invalidateQueries({ queryKey: billingQueryKeys.usage() });
    },
  });
}

export function useDeleteInterviewMutation(id: string) {
  const queryClient = useQueryClient();
  const account = useAccount();
  return useMutation({
    mutationFn: () => deleteInterview(id),
    onSuccess: async () => {
      await new RecordingStore(account, id).deleteUnsent();
      await queryClient.invalidateQueries({ queryKey: interviewQueryKeys.overview() });
      queryClient.removeQueries({ queryKey: interviewQueryKeys.detail(id) });
    },
  });
}

export function useDownloadAnswerAudioMutation() {
  return useMutation({ mutationFn: fetchAnswerAudio, gcTime: 0 });
}

/** Refreshes interviews that another device or the idle timeout has closed. */
export function useInterviewEvents(): void {
  const queryClient = useQueryClient();
  useServerEvent((event) => {
    if (event.type === "interview") {
      void queryClient.invalidateQueries({ queryKey: interviewQueryKeys.all });
      void queryClient.invalidateQueries({ queryKey: billingQueryKeys.usage() });
    }
  });
}
