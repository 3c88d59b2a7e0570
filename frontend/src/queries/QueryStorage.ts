import { hashKey, type QueryKey } from "@tanstack/react-query";

import type { AccountStorage } from "@/services/AccountStorage";

/** Increment when the data of a persisted query changes shape; older caches are then discarded. */
const CACHE_VERSION = 2;

/** Android cannot read an AsyncStorage row above 2 MiB, and a code unit takes up to 3 bytes. */
const MAX_CHUNK_LENGTH = 500_000;

interface CacheRow {
  version: number;
  queryKey: QueryKey;
  index: number;
  /** The number of rows of the query. */
  rowCount: number;
  /** A slice of the JSON of the query's data. */
  chunk: string;
}

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

function splitIntoRows({ queryKey, data }: StoredQuery): CacheRow[] {
  const json = data === undefined ? "" : JSON.stringify(data);
  const rowCount = Math.ceil(json.length / MAX_CHUNK_LENGTH);
  return Array.from({ length: rowCount }, (_, index) => {
    const chunk = json.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
    return { version: CACHE_VERSION, queryKey, index, rowCount, chunk };
  });
}

function joinRows(rows: CacheRow[]): StoredQuery {
  const [firstRow] = rows;
  if (firstRow?.version !== CACHE_VERSION) {
    throw new Error(`version=${firstRow?.version} differs from CACHE_VERSION=${CACHE_VERSION}`);
  }
  // A kill during `writeQuery` can leave surplus rows of the previous data.
  const chunks = rows.slice(0, firstRow.rowCount).map((row) => row.chunk);
  return { queryKey: firstRow.queryKey, data: JSON.parse(chunks.join("")) };
}

function createRowKey({ queryKey, index }: CacheRow): string {
  return `${hashKey(queryKey)}/${index}`;
}

/** Stores the data of each query in as many rows as its size requires. */
export class QueryStorage {
  private readonly rowKeysByQueryHash = new Map<string, string[]>();

  constructor(private readonly storage: AccountStorage) {}

  /** Call this before the first write. It discards an unreadable or outdated cache. */
  async readQueries(): Promise<StoredQuery[]> {
    try {
      return (await this.readRowGroups()).map(joinRows);
    } catch {
      await this.storage.removeAll();
      return [];
    }
  }

  /** Undefined `data` removes the query. */
  async writeQuery(query: StoredQuery): Promise<void> {
    const queryHash = hashKey(query.queryKey);
    const rows = splitIntoRows(query);
    const surplusKeys = this.rowKeysByQueryHash.get(queryHash)?.slice(rows.length) ?? [];
    this.rowKeysByQueryHash.set(queryHash, rows.map(createRowKey));
    await Promise.all([
      this.storage.writeEntries(rows.map((row) => [createRowKey(row), row])),
      ...surplusKeys.map((key) => this.storage.remove(key)),
    ]);
  }

  private async readRowGroups(): Promise<CacheRow[][]> {
    const rows = await this.storage.readAll<CacheRow>();
    const rowsByQueryHash = new Map<string, CacheRow[]>();
    for (const row of rows.sort((first, second) => first.index - second.index)) {
      const queryHash = hashKey(row.queryKey);
      const queryRows = [...(rowsByQueryHash.get(queryHash) ?? []), row];
      rowsByQueryHash.set(queryHash, queryRows);
      this.rowKeysByQueryHash.set(queryHash, queryRows.map(createRowKey));
    }
    return [...rowsByQueryHash.values()];
  }
}
