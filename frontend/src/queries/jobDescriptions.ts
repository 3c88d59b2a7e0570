import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  createJobDescription,
  fetchJobDescription,
  fetchJobDescriptions,
} from "@/api/jobDescriptions";

export const jobDescriptionKeys = {
  all: ["jobDescriptions"] as const,
  list: () => [...jobDescriptionKeys.all, "list"] as const,
  detail: (id: string | null | undefined) => [...jobDescriptionKeys.all, "detail", id] as const,
};

export function getJobDescriptionQueryOptions(id: string | null | undefined) {
  return queryOptions({
    queryKey: jobDescriptionKeys.detail(id),
    queryFn: id ? () => fetchJobDescription(id) : skipToken,
    // A job description is immutable.
    staleTime: Infinity,
  });
}

export function useJobDescriptionListQuery() {
  return useQuery({ queryKey: jobDescriptionKeys.list(), queryFn: fetchJobDescriptions });
}

/** The query is disabled while `id` is null or undefined. */
export function useJobDescriptionQuery(id: string | null | undefined) {
  return useQuery(getJobDescriptionQueryOptions(id));
}

export function useCreateJobDescriptionMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createJobDescription,
    onSuccess(jobDescription) {
      queryClient.setQueryData(jobDescriptionKeys.detail(jobDescription.id), jobDescription);
      void queryClient.invalidateQueries({ queryKey: jobDescriptionKeys.list() });
    },
  });
}
