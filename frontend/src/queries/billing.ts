import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchEntitlement, fetchPlans, fetchUsage } from "@/api/billing";
import { PERSISTED } from "@/queries/persistence";

export const billingKeys = {
  all: [PERSISTED, "billing"] as const,
  plans: () => [...billingKeys.all, "plans"] as const,
  entitlement: () => [...billingKeys.all, "entitlement"] as const,
  usage: () => [...billingKeys.all, "usage"] as const,
};

export function usePlansQuery() {
  return useQuery({ queryKey: billingKeys.plans(), queryFn: fetchPlans });
}

export const entitlementQueryOptions = queryOptions({
  queryKey: billingKeys.entitlement(),
  queryFn: fetchEntitlement,
});

export function useEntitlementQuery() {
  return useQuery(entitlementQueryOptions);
}

export function useUsageQuery() {
  return useQuery({ queryKey: billingKeys.usage(), queryFn: fetchUsage });
}

/** Runs an action that counts against a limit. A refusal also shows that the cache is stale. */
export function useMeteredMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: billingKeys.all }),
  });
}
