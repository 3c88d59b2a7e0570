import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import { useCvListQuery } from "@/queries/cvs";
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
