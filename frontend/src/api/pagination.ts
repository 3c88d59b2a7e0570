import { apiClient } from "@/api/client";

export interface Page<Item> {
  results: Item[];
  next: string | null;
}

/** Fetches the first page of `path`, or the page that the previous page's `next` URL names. */
export async function fetchPage<Item>(
  path: string,
  params: object = {},
  next: string | null = null,
): Promise<Page<Item>> {
  // Only the query of `next` is used: behind a proxy, its origin can differ from the API's.
  const pageParams = next === null ? params : Object.fromEntries(new URL(next).searchParams);
  const response = await apiClient.get<Page<Item>>(path, { params: pageParams });
  return response.data;
}

export async function fetchAllPages<Item>(path: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let next: string | null = null;
  do {
    const page: Page<Item> = await fetchPage(path, params, next);
    items.push(...page.results);
    next = page.next;
  } while (next !== null);
  return items;
}
