import { apiClient } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type PaidTier = Exclude<Schemas["Plan"]["tier"], "none">;
export type Plan = Schemas["Plan"] & { tier: PaidTier };
export type Entitlement = Schemas["Entitlement"];
export type Usage = Schemas["Usage"];
export type StoreReceipt = Schemas["SyncEntitlementRequest"];
export type Counter = keyof Usage["counters"];
export type BillingPeriod = Plan["periods"][number];

export function fetchPlans(): Promise<Plan[]> {
  return fetchAllPages<Plan>("/plans");
}

export async function fetchEntitlement(): Promise<Entitlement> {
  const response = await apiClient.get<Entitlement>("/entitlements/current");
  return response.data;
}

export async function syncEntitlement(receipt: StoreReceipt): Promise<Entitlement> {
  const response = await apiClient.post<Entitlement>("/entitlements/sync", receipt);
  return response.data;
}

export async function fetchUsage(): Promise<Usage> {
  const response = await apiClient.get<Usage>("/usage");
  return response.data;
}
