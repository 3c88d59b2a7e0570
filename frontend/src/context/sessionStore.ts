import { onlineManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import { type Login, revokeSession } from "@/api/auth";
import { isConnectionError } from "@/api/errors";
import { deleteUser } from "@/api/privacy";
import { openAccount } from "@/context/account";
import type { Session } from "@/context/SessionContext";
import { userQueryKeys } from "@/queries/users";
import { deleteCachedExports } from "@/services/fileExport";
import { deleteAccountRecordings } from "@/services/RecordingStore";
import { deleteTemporaryFiles } from "@/services/temporaryFiles";
import type { TokenStore } from "@/services/types";

interface SessionState extends Session {
  isRestored: boolean;
  /** Opens the stored session without a request, so that a cold start works offline. */
  restoreSession(): Promise<void>;
}

export function createSessionStore(tokenStore: TokenStore): StoreApi<SessionState> {
  const store = createStore<SessionState>(() => ({
    account: null,
    isNewUser: false,
    hasExpired: false,
    isRestored: false,
    restoreSession,
    signIn,
    signOut,
    deleteAccount,
  }));
  let mayBeDeleted = false;

  async function restoreSession(): Promise<void> {
    // An unreadable keychain entry leads to the sign-in screen, which replaces the entry.
    const session = await tokenStore.loadSession().catch(() => null);
    const account =
      session && (await openAccount({ session, tokenStore, onExpire: expireSession }));
    store.setState({ account, isRestored: true });
  }

  async function signIn({ user, accessToken, refreshToken, isNewUser }: Login): Promise<void> {
    // The open account's bearer header would override the new one.
    if (store.getState().account) {
      throw new Error(`signIn was called for accountId=${user.id} while an account is signed in`);
    }
    const session = { accountId: user.id, accessToken, refreshToken };
    await tokenStore.saveSession(session);
    const account = await openAccount({ session, tokenStore, onExpire: expireSession });
    account.queryClient.setQueryData(userQueryKeys.current(), user);
    store.setState({ account, isNewUser, hasExpired: false });
  }

  async function signOut(): Promise<void> {
    const { account } = store.getState();
    if (!account) {
      return;
    }
    // Sign-out must work offline; an unrevoked token is deleted below and expires on the server.
    revokeSession(account.authorization.getRefreshToken()).catch(() => {});
    await Promise.all([
      account.storage.destroy(),
      endSession({ hasExpired: false }),
      deleteAccountRecordings(account.id),
      deleteCachedExports(),
      deleteTemporaryFiles(),
    ]);
  }

  async function deleteAccount(): Promise<void> {
    const wasOnline = onlineManager.isOnline();
    mayBeDeleted = true;
    try {
      await deleteUser();
    } catch (error) {
      const isResponseLost = wasOnline && isConnectionError(error);
      if (!isResponseLost) mayBeDeleted = false;
      throw error;
    }
    await signOut();
  }

  /** Keeps `account.storage`, so drafts and queued edits survive until the next sign-in. */
  function expireSession(): Promise<void> {
    // A deletion revokes the session even if its response is lost, and there is no next sign-in.
    return mayBeDeleted ? signOut() : endSession({ hasExpired: true });
  }

  async function endSession({ hasExpired }: Pick<Session, "hasExpired">): Promise<void> {
    const { account } = store.getState();
    mayBeDeleted = false;
    store.setState({ account: null, isNewUser: false, hasExpired });
    account?.close();
    await Promise.all([tokenStore.clearSession(), account?.cacheStorage.destroy()]);
  }

  return store;
}
