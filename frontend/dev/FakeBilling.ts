import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";

import type { BillingPeriod, PaidTier, StoreReceipt } from "@/api/billing";
import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
  type Offer,
} from "@/services/billing";
import { createEmitter } from "@/utils/emitter";

export type SubscriptionState = "trial" | "active" | "grace" | "expired";
export type RequestOutcome = "success" | BillingErrorCode;

interface Subscription {
  transactionId: string;
  tier: PaidTier;
  period: BillingPeriod;
  state: SubscriptionState;
  issuedAt: Date;
  expiresAt: Date;
}

interface FakeBillingState {
  subscription: Subscription | null;
  outcome: RequestOutcome;
  delayMs: number;
}

const OFFERS: Offer[] = [
  { tier: "starter", period: "month", price: "$6.99" },
  { tier: "pro", period: "month", price: "$14.99" },
  { tier: "pro", period: "year", price: "$119.99" },
  { tier: "premium", period: "month", price: "$29.99" },
  { tier: "premium", period: "year", price: "$239.99" },
];

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the end of the trial or of the last paid period. */
function calculateExpiry(state: SubscriptionState, period: BillingPeriod): Date {
  const dayCounts = { trial: 3, active: period === "year" ? 365 : 30, grace: 0, expired: 0 };
  return new Date(Date.now() + dayCounts[state] * DAY_MS);
}

function createReceipt(subscription: Subscription): StoreReceipt {
  return { store: "fake", receipt: JSON.stringify(subscription) };
}

/** An in-memory app store. Only the server's dev settings accept its receipts. */
export class FakeBilling implements BillingService {
  readonly store = createStore<FakeBillingState>(() => ({
    subscription: null,
    outcome: "success",
    delayMs: 0,
  }));
  /** Emits on `manage()`. The dev menu stands in for the store's subscription settings. */
  readonly manageRequests = createEmitter<void>();
  private readonly receipts = createEmitter<StoreReceipt>();

  async getOffers(): Promise<Offer[]> {
    await this.simulateRequest();
    return OFFERS;
  }

  startTrial(tier: PaidTier, period: BillingPeriod): Promise<StoreReceipt> {
    return this.purchasePlan(tier, period, "trial");
  }

  startSubscription(tier: PaidTier, period: BillingPeriod): Promise<StoreReceipt> {
    return this.purchasePlan(tier, period, "active");
  }

  async restore(): Promise<StoreReceipt | null> {
    await this.simulateRequest();
    const { subscription } = this.store.getState();
    return subscription && createReceipt(subscription);
  }

  async manage(): Promise<void> {
    await this.simulateRequest();
    this.manageRequests.emit();
  }

  onEntitlementChanged(listener: (receipt: StoreReceipt) => void): () => void {
    return this.receipts.subscribe(listener);
  }

  /** Moves the subscription to `state` and emits the entitlement-changed event. */
  setSubscriptionState(state: SubscriptionState): void {
    const { subscription } = this.store.getState();
    if (!subscription) {
      throw new Error(`Cannot set state=${state} before startTrial has created a subscription`);
    }
    const expiresAt = calculateExpiry(state, subscription.period);
    this.receipts.emit(this.saveSubscription({ ...subscription, state, expiresAt }));
  }

  /** A `purchase_*` outcome fails later purchases; a `store_*` outcome fails every request. */
  setOutcome(outcome: RequestOutcome): void {
    this.store.setState({ outcome });
  }

  setDelay(delayMs: number): void {
    this.store.setState({ delayMs });
  }

  private async purchasePlan(
    tier: PaidTier,
    period: BillingPeriod,
    state: "trial" | "active",
  ): Promise<StoreReceipt> {
    await this.simulateRequest();
    const { subscription: previous, outcome } = this.store.getState();
    if (outcome !== "success") {
      throw new BillingError(outcome);
    }
    const isTrialChange = state === "trial" && previous?.state === "trial";
    const expiresAt = isTrialChange ? previous.expiresAt : calculateExpiry(state, period);
    return this.saveSubscription({ transactionId: randomUUID(), tier, period, state, expiresAt });
  }

  private saveSubscription(fields: Omit<Subscription, "issuedAt">): StoreReceipt {
    const subscription = { ...fields, issuedAt: new Date() };
    this.store.setState({ subscription });
    return createReceipt(subscription);
  }

  private async simulateRequest(): Promise<void> {
    const { delayMs, outcome } = this.store.getState();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome === "store_unreachable" || outcome === "store_unavailable") {
      throw new BillingError(outcome);
    }
  }
}
