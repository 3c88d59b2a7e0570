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
import { cacheJobDescription } from "@/queries/jobDescriptions";
import { fetchForMatchCv, useMatchCv } from "@/queries/matchCv";

const SEARCH_STALE_TIME_MS = 10 * 60_000;

type SearchPages = InfiniteData<Page<JobPosting>>;

/** A posting's match percent depends on the CV's text, so its query key has the revision. */
function getCvKey(cv: CvSummary | undefined) {
  return { cvId: cv?.id, revision: cv?.revision };
}

export const jobQueryKeys = {
  searches: (cv: CvSummary | undefined) => ["jobs", "search", getCvKey(cv)] as const,
  search: (cv: CvSummary | undefined, filters: JobFilters) =>
    [...jobQueryKeys.searches(cv), filters] as const,
  item: (externalId: string) => ["jobs", "detail", externalId] as const,
  detail: (cv: CvSummary | undefined, externalId: string) =>
    [...jobQueryKeys.item(externalId), getCvKey(cv)] as const,
};

function selectPostings({ pages }: SearchPages): JobPosting[] {
  return pages.flatMap((page) => page.results);
}

export function useJobSearchQuery(filters: JobFilters) {
  const { cv, isResolved } = useMatchCv();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: jobQueryKeys.search(cv, filters),
    queryFn: ({ client, pageParam }) =>
      fetchForMatchCv(client, cv, (matchCv) => searchJobs(filters, matchCv?.id, pageParam)),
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
    .getQueriesData<SearchPages>({ queryKey: jobQueryKeys.searches(cv) })
    .flatMap(([, pages]) => (pages ? selectPostings(pages) : []))
    .find((job) => job.externalId === externalId);
}

export function useJobQuery(externalId: string) {
  const queryClient = useQueryClient();
  const { cv, isResolved } = useMatchCv();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: jobQueryKeys.detail(cv, externalId),
    queryFn: ({ client }) =>
      fetchForMatchCv(client, cv, (matchCv) => fetchJob(externalId, matchCv?.id)),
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
    onSuccess: (jobDescription) => cacheJobDescription(queryClient, jobDescription),
  });
}
