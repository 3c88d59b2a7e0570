import type { BillingPeriod, PaidTier, StoreReceipt } from "@/api/billing";

export interface Offer {
  tier: PaidTier;
  period: BillingPeriod;
  /** The price of one period, formatted by the store in the buyer's currency. */
  price: string;
}

export type BillingErrorCode =
  "purchase_cancelled" | "purchase_refused" | "store_unreachable" | "store_unavailable";

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Store request failed with code=${code}`);
    this.name = "BillingError";
    this.code = code;
  }
}

/** The app store's billing. Every asynchronous method rejects with a `BillingError`. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  /** Subscribes with the free trial, or changes the plan of a running trial. */
  startTrial(tier: PaidTier, period: BillingPeriod): Promise<StoreReceipt>;
  /** Subscribes without a trial, for an account that has already had one. */
  startSubscription(tier: PaidTier, period: BillingPeriod): Promise<StoreReceipt>;
  /**
   * Resolves to the latest receipt, or to null when the store account has no subscription.
   * It runs on every launch and resume, so it must show no prompt.
   */
  restore(): Promise<StoreReceipt | null>;
  /** Opens the store's subscription settings. */
  manage(): Promise<void>;
  /** Reports renewals, failed payments and expiry. Returns the function that unsubscribes. */
  onEntitlementChanged(listener: (receipt: StoreReceipt) => void): () => void;
}
