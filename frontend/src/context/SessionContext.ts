import { createContext, use, useState } from "react";

import type { Login } from "@/api/auth";
import type { Account } from "@/context/account";

export interface Session {
  account: Account | null;
  /** True after the sign-in that created the account. */
  isNewUser: boolean;
  /** True when the server, not the user, ended the previous session. */
  hasExpired: boolean;
  /** Requires that no account is signed in. */
  signIn(login: Login): Promise<void>;
  /** Revokes the session and removes all of the account's data from the device. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then signs out. */
  deleteAccount(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error("useSession was called outside SessionProvider");
  }
  return session;
}

/** Returns the account that was signed in when the component mounted. */
export function useAccount(): Account {
  // Kept in state, because a sheet's content can render once more after sign-out.
  const [account] = useState(useSession().account);
  if (!account) {
    throw new Error("useAccount was called outside the signed-in routes");
  }
  return account;
}
