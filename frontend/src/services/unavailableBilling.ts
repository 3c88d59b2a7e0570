import { BillingError, type BillingService } from "@/services/billing";

function rejectRequest(): Promise<never> {
  return Promise.reject(new BillingError("store_unavailable"));
}

/** The `BillingService` of a build that has no App Store or Google Play integration. */
export const unavailableBilling: BillingService = {
  getOffers: rejectRequest,
  startTrial: rejectRequest,
  startSubscription: rejectRequest,
  restore: rejectRequest,
  manage: rejectRequest,
  onEntitlementChanged: () => () => {},
};
