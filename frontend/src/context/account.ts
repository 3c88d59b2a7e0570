import type { QueryClient } from "@tanstack/react-query";

import { type Authorization, authorizeRequests } from "@/api/authorization";
import { createQueryClient } from "@/queries/client";
import { persistQueries, restoreQueries } from "@/queries/persistence";
import { QueryStorage } from "@/queries/QueryStorage";
import { AccountStorage } from "@/services/AccountStorage";
import type { StoredSession, TokenStore } from "@/services/types";

/** One signed-in account's resources. None is shared, so a late response reaches no other user. */
export interface Account {
  id: string;
  authorization: Authorization;
  queryClient: QueryClient;
  /** Copies of server data. */
  cacheStorage: AccountStorage;
  /** Drafts and queued edits, which exist only on this device. */
  storage: AccountStorage;
  close(): void;
}

interface OpenAccountOptions {
  session: StoredSession;
  tokenStore: TokenStore;
  onExpire(): void;
}

export async function openAccount({
  session: { accountId, ...tokens },
  tokenStore,
  onExpire,
}: OpenAccountOptions): Promise<Account> {
  const queryClient = createQueryClient();
  const cacheStorage = new AccountStorage(accountId, "cache");
  const queryStorage = new QueryStorage(cacheStorage);
  await restoreQueries(queryClient, queryStorage);
  const stopPersisting = persistQueries(queryClient, queryStorage);

  const authorization = authorizeRequests({
    tokens,
    onRefresh: (newTokens) => void tokenStore.saveSession({ accountId, ...newTokens }),
    onExpire,
  });

  return {
    id: accountId,
    authorization,
    queryClient,
    cacheStorage,
    storage: new AccountStorage(accountId, "data"),
    close() {
      authorization.stop();
      stopPersisting();
      queryClient.clear();
    },
  };
}
