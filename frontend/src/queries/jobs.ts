import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { CvSummary } from "@/api/cvs";
import {
  fetchJob,
  type JobFilters,
  type JobPosting,
  saveAsJobDescription,
  searchJobs,
} from "@/api/jobs";
import type { Page } from "@/api/pagination";
import { useIsOnline } from "@/hooks/useIsOnline";
import { jobDescriptionKeys } from "@/queries/jobDescriptions";
import { useMatchCv } from "@/queries/matchCv";

const SEARCH_STALE_TIME_MS = 10 * 60_000;

type SearchPages = InfiniteData<Page<JobPosting>>;

const jobKeys = {
  /** A posting's match percent depends on the CV's text, so the key has its revision. */
  all: (cv: CvSummary | undefined) => ["jobs", { cvId: cv?.id, revision: cv?.revision }] as const,
  searches: (cv: CvSummary | undefined) => [...jobKeys.all(cv), "search"] as const,
  search: (cv: CvSummary | undefined, filters: JobFilters) =>
    [...jobKeys.searches(cv), filters] as const,
  detail: (cv: CvSummary | undefined, externalId: string) =>
    [...jobKeys.all(cv), "detail", externalId] as const,
};

function selectPostings({ pages }: SearchPages): JobPosting[] {
  return pages.flatMap((page) => page.results);
}

export function useJobSearchQuery(filters: JobFilters) {
  const { cv, isResolved } = useMatchCv();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: jobKeys.search(cv, filters),
    queryFn: ({ pageParam }) => searchJobs(filters, cv?.id, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: selectPostings,
    placeholderData: keepPreviousData,
    staleTime: SEARCH_STALE_TIME_MS,
    // Without `isFocused`, each autosave in the CV editor would repeat the search.
    enabled: isResolved && isOnline && isFocused,
  });
}

function findSearchResult(
  queryClient: QueryClient,
  cv: CvSummary | undefined,
  externalId: string,
): JobPosting | undefined {
  return queryClient
    .getQueriesData<SearchPages>({ queryKey: jobKeys.searches(cv) })
    .flatMap(([, pages]) => (pages ? selectPostings(pages) : []))
    .find((job) => job.externalId === externalId);
}

export function useJobQuery(externalId: string) {
  const queryClient = useQueryClient();
  const { cv, isResolved } = useMatchCv();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: jobKeys.detail(cv, externalId),
    queryFn: () => fetchJob(externalId, cv?.id),
    initialData: () => findSearchResult(queryClient, cv, externalId),
    placeholderData: keepPreviousData,
    enabled: isResolved && isFocused,
  });
}

/** Saves a posting as a job description, whose id prefills a match, a letter or an interview. */
export function useSaveAsJobDescriptionMutation(externalId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => saveAsJobDescription(externalId),
    onSuccess(jobDescription) {
      queryClient.setQueryData(jobDescriptionKeys.detail(jobDescription.id), jobDescription);
      void queryClient.invalidateQueries({ queryKey: jobDescriptionKeys.list() });
    },
  });
}
