import { useMutation, useQuery } from "@tanstack/react-query";

import type { Entitlement } from "@/api/billing";
import { useServices } from "@/context/ServicesContext";
import { useAccount } from "@/context/SessionContext";
import { submitPendingReceipt, submitReceipt } from "@/queries/receipts";
import type { Offer } from "@/services/billing";
import { isSubscribedTo } from "@/utils/entitlement";

const storeQueryKeys = {
  offers: () => ["store", "offers"] as const,
};

export function useOffersQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: storeQueryKeys.offers(), queryFn: () => billing.getOffers() });
}

/** Buys an offer. A Retry after a failed sync submits that receipt again and buys nothing. */
export function usePurchaseMutation({ isTrialAvailable, status }: Entitlement) {
  const account = useAccount();
  const { billing } = useServices();
  return useMutation({
    mutationFn: async (offer: Offer) => {
      const entitlement = await submitPendingReceipt(account);
      if (entitlement && isSubscribedTo(entitlement, offer)) {
        return entitlement;
      }
      const receipt =
        isTrialAvailable || status === "trial"
          ? await billing.startTrial(offer.tier, offer.period)
          : await billing.startSubscription(offer.tier, offer.period);
      return submitReceipt(account, receipt);
    },
  });
}

/** The mutation's result is null when the store account has no subscription. */
export function useRestorePurchaseMutation() {
  const account = useAccount();
  const { billing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const receipt = await billing.restore();
      return receipt && submitReceipt(account, receipt);
    },
  });
}

export function useManageSubscriptionMutation() {
  const { billing } = useServices();
  return useMutation({ mutationFn: () => billing.manage() });
}
