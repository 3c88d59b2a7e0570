import type { Account } from "@/context/account";
import { useAccount } from "@/context/SessionContext";

import { Autosaver } from "./autosaver";
import type { DraftSource, RevisionedDocument } from "./draftSource";
import { DraftStore } from "./draftStore";

interface AccountDrafts {
  store: DraftStore;
  autosaversBySource: Map<string, unknown>;
}

const draftsByAccount = new WeakMap<Account, AccountDrafts>();

function getAccountDrafts(account: Account): AccountDrafts {
  const accountDrafts = draftsByAccount.get(account) ?? {
    store: new DraftStore(account.storage),
    autosaversBySource: new Map(),
  };
  draftsByAccount.set(account, accountDrafts);
  return accountDrafts;
}

export function useDraftStore(): DraftStore {
  return getAccountDrafts(useAccount()).store;
}

/** Returns the account's only `Autosaver` for `source`, which outlives the calling screen. */
export function useAutosaver<Document extends RevisionedDocument, Content>(
  source: DraftSource<Document, Content>,
): Autosaver<Document, Content> {
  const account = useAccount();
  const { store, autosaversBySource } = getAccountDrafts(account);
  if (!autosaversBySource.has(source.name)) {
    autosaversBySource.set(source.name, new Autosaver(source, store, account.queryClient));
  }
  return autosaversBySource.get(source.name) as Autosaver<Document, Content>;
}
