import AsyncStorage from "@react-native-async-storage/async-storage";

import { createQueryClient } from "@/queries/client";
import { PERSISTED, persistQueries, restoreQueries } from "@/queries/persistence";
import { QueryStorage } from "@/queries/QueryStorage";
import { AccountStorage } from "@/services/AccountStorage";

const CV_KEY = [PERSISTED, "cvs", "1"];
/** 16.8 MB in UTF-8, which needs more than 10 rows. */
const LARGE_TEXT = "履歴書".repeat(1_870_000);
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function openCache(accountId = "first") {
  const queryClient = createQueryClient();
  const storage = new QueryStorage(new AccountStorage(accountId, "cache"));
  await restoreQueries(queryClient, storage);
  persistQueries(queryClient, storage);
  return queryClient;
}

async function readAfterRestart(queryKey, accountId = "first") {
  const queryClient = await openCache(accountId);
  return queryClient.getQueryData(queryKey);
}

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

it("stores fetched data", async () => {
  const queryClient = await openCache();

  await queryClient.prefetchQuery({ queryKey: CV_KEY, queryFn: () => ({ title: "Nurse" }) });

  expect(await readAfterRestart(CV_KEY)).toEqual({ title: "Nurse" });
});

it("stores data from setQueryData", async () => {
  const queryClient = await openCache();

  queryClient.setQueryData(CV_KEY, { title: "Nurse" });

  expect(await readAfterRestart(CV_KEY)).toEqual({ title: "Nurse" });
});

it("stores nothing for a key outside the allowlist", async () => {
  const queryClient = await openCache();

  queryClient.setQueryData(["jobs", "search"], []);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("deletes the row of a removed query", async () => {
  const queryClient = await openCache();
  queryClient.setQueryData(CV_KEY, "cv");

  queryClient.removeQueries({ queryKey: CV_KEY });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("does not rewrite unchanged data", async () => {
  const queryClient = await openCache();
  queryClient.setQueryData(CV_KEY, { title: "Nurse" });
  AsyncStorage.multiSet.mockClear();

  queryClient.setQueryData(CV_KEY, { title: "Nurse" });

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

it("keeps unused data for a year", async () => {
  const queryClient = await openCache();
  queryClient.setQueryData(CV_KEY, "cv");

  jest.advanceTimersByTime(YEAR_MS);

  expect(await readAfterRestart(CV_KEY)).toBe("cv");
});

it("restores nothing for another account", async () => {
  const queryClient = await openCache("first");

  queryClient.setQueryData(CV_KEY, "cv");

  expect(await readAfterRestart(CV_KEY, "second")).toBeUndefined();
});

describe("a query above Android's row size", () => {
  it("is restored", async () => {
    const queryClient = await openCache();

    queryClient.setQueryData(CV_KEY, LARGE_TEXT);

    expect(await readAfterRestart(CV_KEY)).toBe(LARGE_TEXT);
  });

  it("is stored in rows below 2 MB", async () => {
    const queryClient = await openCache();

    queryClient.setQueryData(CV_KEY, LARGE_TEXT);

    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(rows.map(([, json]) => Buffer.byteLength(json) < 2_000_000)).toEqual(
      Array(12).fill(true),
    );
  });

  it("leaves no surplus row when it shrinks after a restart", async () => {
    (await openCache()).setQueryData(CV_KEY, LARGE_TEXT);
    const queryClient = await openCache();

    queryClient.setQueryData(CV_KEY, "cv");

    expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
  });
});

it.each([
  ["another version", JSON.stringify({ version: 0, queryKey: CV_KEY, data: "cv" })],
  ["invalid JSON", "{"],
])("discards a cache with %s", async (_name, row) => {
  await AsyncStorage.setItem("account/first/cache/row", row);

  expect(await readAfterRestart(CV_KEY)).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("ignores a write after the account's storage is destroyed", async () => {
  const storage = new AccountStorage("first", "data");
  await storage.destroy();

  await storage.write("draft", "Dear team");

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
