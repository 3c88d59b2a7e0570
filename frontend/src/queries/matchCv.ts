import { type QueryClient, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import type { CvSummary } from "@/api/cvs";
import { hasErrorCode } from "@/api/errors";
import { cvQueryKeys, useCvListQuery } from "@/queries/cvs";
import { PERSISTED } from "@/queries/persistence";

const SELECTED_CV_KEY = [PERSISTED, "matchCvId"] as const;

/** The CV that jobs are matched to: the last choice on this device, or else the newest upload. */
export function useMatchCv() {
  const queryClient = useQueryClient();
  const { data: cvs = [], isPending } = useCvListQuery();
  const { data: selectedId } = useQuery<string>({ queryKey: SELECTED_CV_KEY, queryFn: skipToken });
  return {
    cv: cvs.find(({ id }) => id === selectedId) ?? cvs.find((cv) => cv.parentCvId === null),
    cvs,
    isResolved: !isPending,
    selectCv: (cvId: string) => void queryClient.setQueryData(SELECTED_CV_KEY, cvId),
  };
}

/**
 * A 404 can mean that another device deleted `cv`. The request is then repeated without a CV, and
 * the CV list is refetched, so that `useMatchCv` selects another.
 */
export async function fetchForMatchCv<Data>(
  queryClient: QueryClient,
  cv: CvSummary | undefined,
  fetchData: (cv: CvSummary | undefined) => Promise<Data>,
): Promise<Data> {
  try {
    return await fetchData(cv);
  } catch (error) {
    if (!cv || !hasErrorCode(error, "not_found")) throw error;
    void queryClient.invalidateQueries({ queryKey: cvQueryKeys.list() });
    return fetchData(undefined);
  }
}
