import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  type Cv,
  type CvChanges,
  type CvSummary,
  deleteCv,
  fetchCv,
  fetchCvSummaries,
  updateCv,
} from "@/api/cvs";
import { PERSISTED } from "@/queries/persistence";
import { findVersions } from "@/utils/cvVersions";

const LIST_POLL_INTERVAL_MS = 3000;

export const cvQueryKeys = {
  all: [PERSISTED, "cvs"] as const,
  list: () => [...cvQueryKeys.all, "list"] as const,
  /** The prefix of every key that belongs to one CV; the CV's id is the next segment. */
  items: () => [...cvQueryKeys.all, "item"] as const,
  item: (cvId: string) => [...cvQueryKeys.items(), cvId] as const,
  detail: (cvId: string) => [...cvQueryKeys.item(cvId), "detail"] as const,
  report: (cvId: string) => [...cvQueryKeys.item(cvId), "report"] as const,
};

export function isProcessing(cv: CvSummary): boolean {
  return cv.status === "parsing" || cv.status === "scoring";
}

function selectReadyCvs(cvs: CvSummary[]): CvSummary[] {
  return cvs.filter((cv) => cv.status === "ready");
}

export function getCvQueryOptions(cvId: string) {
  return queryOptions({ queryKey: cvQueryKeys.detail(cvId), queryFn: () => fetchCv(cvId) });
}

/** Caches a created or changed CV, and refetches the list and report that derive from it. */
export function cacheCv(queryClient: QueryClient, cv: Cv): void {
  // A fetch that started before the change would overwrite it with older data.
  void queryClient.cancelQueries({ queryKey: cvQueryKeys.detail(cv.id) });
  queryClient.setQueryData(cvQueryKeys.detail(cv.id), cv);
  void queryClient.invalidateQueries({ queryKey: cvQueryKeys.list() });
  void queryClient.invalidateQueries({ queryKey: cvQueryKeys.report(cv.id) });
}

/** Returns every ready CV, newest first, without its text. */
export function useCvListQuery() {
  return useQuery({
    queryKey: cvQueryKeys.list(),
    queryFn: fetchCvSummaries,
    select: selectReadyCvs,
    refetchInterval: ({ state }) =>
      state.data?.some(isProcessing) ? LIST_POLL_INTERVAL_MS : false,
  });
}

export function useCvQuery(cvId: string) {
  return useQuery(getCvQueryOptions(cvId));
}

export function useUpdateCvMutation(cvId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: CvChanges) => updateCv(cvId, changes),
    onSuccess: (cv) => cacheCv(queryClient, cv),
  });
}

export function useDeleteCvMutation(cvId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteCv(cvId),
    onSuccess() {
      const cvs = queryClient.getQueryData<CvSummary[]>(cvQueryKeys.list()) ?? [];
      const deletedIds = [cvId, ...findVersions(cvs, cvId).map((version) => version.id)];
      for (const deletedId of deletedIds) {
        queryClient.removeQueries({ queryKey: cvQueryKeys.item(deletedId) });
      }
      queryClient.setQueryData(
        cvQueryKeys.list(),
        cvs.filter((cv) => !deletedIds.includes(cv.id)),
      );
      // Matches, letters, interviews and applications can refer to a deleted CV.
      void queryClient.invalidateQueries();
    },
  });
}
