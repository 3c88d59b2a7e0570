import type { QueryClient } from "@tanstack/react-query";

import type { QueryStorage } from "@/queries/QueryStorage";

/** The first segment of every query key whose data is stored on the device for offline use. */
export const PERSISTED = "persisted";

function logWriteFailure(error: unknown): void {
  console.warn("Failed to update the offline cache", error);
}

/** Loads the stored queries as stale data. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: QueryStorage,
): Promise<void> {
  const queries = await storage.readQueries().catch(logWriteFailure);
  for (const { queryKey, data } of queries ?? []) {
    queryClient.setQueryData(queryKey, data);
  }
  await queryClient.invalidateQueries({ queryKey: [PERSISTED], refetchType: "none" });
}

/**
 * Stores a persisted query whenever its data changes, also by `setQueryData`, which React Query's
 * per-query persister misses. Returns the function that stops storing.
 */
export function persistQueries(queryClient: QueryClient, storage: QueryStorage): () => void {
  const queryCache = queryClient.getQueryCache();
  // Structural sharing keeps the reference of unchanged data, so such a refetch writes nothing.
  const storedData = new WeakMap(queryCache.getAll().map((query) => [query, query.state.data]));

  return queryCache.subscribe(({ type, query }) => {
    const { queryKey, state } = query;
    if (queryKey[0] !== PERSISTED) {
      return;
    }
    if (type === "removed") {
      storage.writeQuery({ queryKey, data: undefined }).catch(logWriteFailure);
    } else if (type === "updated" && state.data !== storedData.get(query)) {
      storedData.set(query, state.data);
      storage.writeQuery({ queryKey, data: state.data }).catch(logWriteFailure);
    }
  });
}
