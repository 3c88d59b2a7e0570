import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { CvSummary } from "@/api/cvs";
import { useIsOnline } from "@/hooks/useIsOnline";
import { billingQueryKeys } from "@/queries/billing";
import { cvQueryKeys, getCvQueryOptions, useCvListQuery } from "@/queries/cvs";
import { useServerEvent } from "@/queries/events";
import { getReportQueryOptions } from "@/queries/reports";

async function prefetchIfChanged(queryClient: QueryClient, summary: CvSummary): Promise<void> {
  const cvOptions = getCvQueryOptions(summary.id);
  if (queryClient.getQueryData(cvOptions.queryKey)?.updatedAt !== summary.updatedAt) {
    await queryClient.prefetchQuery({ ...cvOptions, staleTime: 0 });
  }
  const reportOptions = getReportQueryOptions(summary.id);
  const report = queryClient.getQueryData(reportOptions.queryKey);
  if (report?.id !== summary.latestReportId || report.isOutdated !== summary.isReportOutdated) {
    await queryClient.prefetchQuery({ ...reportOptions, staleTime: 0 });
  }
}

/** Prefetches sequentially, so that a long list leaves connections free for the open screen. */
async function prefetchCvs(
  queryClient: QueryClient,
  summaries: CvSummary[],
  signal: AbortSignal,
): Promise<void> {
  for (const summary of summaries) {
    if (signal.aborted) return;
    await prefetchIfChanged(queryClient, summary);
  }
}

function removeUnlistedCvs(queryClient: QueryClient, summaries: CvSummary[]): void {
  const listedIds = new Set<unknown>(summaries.map((summary) => summary.id));
  const idIndex = cvQueryKeys.items().length;
  queryClient.removeQueries({
    queryKey: cvQueryKeys.items(),
    type: "inactive",
    predicate: ({ queryKey }) => !listedIds.has(queryKey[idIndex]),
  });
}

/** Keeps a copy of every CV and its report on the device, for offline reading. */
export function useCvSync(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data: summaries } = useCvListQuery();

  // Covers an upload that finishes on another device, or after its screen was closed.
  useServerEvent(({ type, status }) => {
    if (type !== "cv" || status !== "ready") return;
    void queryClient.invalidateQueries({ queryKey: cvQueryKeys.list() });
    void queryClient.invalidateQueries({ queryKey: billingQueryKeys.usage() });
  });

  useEffect(() => {
    if (!summaries || !isOnline) return;
    const controller = new AbortController();
    removeUnlistedCvs(queryClient, summaries);
    void prefetchCvs(queryClient, summaries, controller.signal);
    return () => controller.abort();
  }, [queryClient, summaries, isOnline]);
}
