import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

import type { AccountStorage } from "@/services/AccountStorage";

/** The first segment of every query key whose data is stored on the device for offline use. */
export const PERSISTED = "persisted";

/** Increment when the data of a persisted query changes shape; older caches are then discarded. */
const CACHE_VERSION = 1;

/** Android cannot read an AsyncStorage row that exceeds its 2 MiB cursor window. */
const MAX_ROW_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

interface CacheRow {
  version: number;
  queryKey: QueryKey;
  data: unknown;
}

function fitsInRow(row: CacheRow): boolean {
  const json = JSON.stringify(row);
  return (
    json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_ROW_BYTES ||
    new TextEncoder().encode(json).length <= MAX_ROW_BYTES
  );
}

function saveQuery(storage: AccountStorage, { queryHash, queryKey, state }: Query): Promise<void> {
  const row: CacheRow = { version: CACHE_VERSION, queryKey, data: state.data };
  return fitsInRow(row) ? storage.write(queryHash, row) : storage.remove(queryHash);
}

function logWriteFailure(error: unknown): void {
  console.warn("Failed to update the offline cache", error);
}

/** Loads the stored queries as stale data. An unreadable or outdated cache is discarded. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
): Promise<void> {
  const rows = await storage.readAll<CacheRow>().catch(() => null);
  if (rows === null || rows.some((row) => row.version !== CACHE_VERSION)) {
    await storage.removeAll().catch(logWriteFailure);
    return;
  }
  for (const { queryKey, data } of rows) {
    queryClient.setQueryData(queryKey, data);
  }
  await queryClient.invalidateQueries({ queryKey: [PERSISTED], refetchType: "none" });
}

/**
 * Stores each persisted query in its own row whenever its data changes, also by `setQueryData`,
 * which React Query's per-query persister misses. Returns the function that stops storing.
 */
export function persistQueries(queryClient: QueryClient, storage: AccountStorage): () => void {
  const queryCache = queryClient.getQueryCache();
  // Structural sharing keeps the reference of unchanged data, so such a refetch writes nothing.
  const storedData = new WeakMap(queryCache.getAll().map((query) => [query, query.state.data]));

  return queryCache.subscribe(({ type, query }) => {
    if (query.queryKey[0] !== PERSISTED) {
      return;
    }
    if (type === "removed") {
      storage.remove(query.queryHash).catch(logWriteFailure);
    } else if (type === "updated" && query.state.data !== storedData.get(query)) {
      storedData.set(query, query.state.data);
      saveQuery(storage, query).catch(logWriteFailure);
    }
  });
}
