import type { Tokens } from "@/api/auth";
import type { BillingService } from "@/services/billing";

export interface StoredSession extends Tokens {
  accountId: string;
}

export interface TokenStore {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

/** Everything that differs between the production entry and the dev entry. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  billing: BillingService;
  clipboard: ClipboardService;
}
