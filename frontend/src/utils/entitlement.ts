import type { Entitlement } from "@/api/billing";
import type { Offer } from "@/services/billing";

export function grantsAccess({ tier, status }: Entitlement): boolean {
  return tier !== "none" && status !== "expired";
}

export function isSubscribedTo(entitlement: Entitlement, { tier, period }: Offer): boolean {
  return grantsAccess(entitlement) && entitlement.tier === tier && entitlement.period === period;
}
