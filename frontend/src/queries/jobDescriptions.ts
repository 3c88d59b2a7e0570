import {
  type QueryClient,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  createJobDescription,
  fetchJobDescription,
  fetchJobDescriptions,
  type JobDescription,
} from "@/api/jobDescriptions";

export const jobDescriptionQueryKeys = {
  all: ["jobDescriptions"] as const,
  list: () => [...jobDescriptionQueryKeys.all, "list"] as const,
  detail: (id: string | null | undefined) =>
    [...jobDescriptionQueryKeys.all, "detail", id] as const,
};

export function cacheJobDescription(
  queryClient: QueryClient,
  jobDescription: JobDescription,
): void {
  queryClient.setQueryData(jobDescriptionQueryKeys.detail(jobDescription.id), jobDescription);
  void queryClient.invalidateQueries({ queryKey: jobDescriptionQueryKeys.list() });
}

export function useJobDescriptionListQuery() {
  return useQuery({ queryKey: jobDescriptionQueryKeys.list(), queryFn: fetchJobDescriptions });
}

/** The query is disabled while `id` is null or undefined. */
export function useJobDescriptionQuery(id: string | null | undefined) {
  return useQuery({
    queryKey: jobDescriptionQueryKeys.detail(id),
    queryFn: id ? () => fetchJobDescription(id) : skipToken,
    // A job description is immutable.
    staleTime: Infinity,
  });
}

export function useCreateJobDescriptionMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createJobDescription,
    onSuccess: (jobDescription) => cacheJobDescription(queryClient, jobDescription),
  });
}
