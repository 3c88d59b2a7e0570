import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchEntitlement, fetchPlans, fetchUsage } from "@/api/billing";
import { PERSISTED } from "@/queries/persistence";

export const billingQueryKeys = {
  all: [PERSISTED, "billing"] as const,
  plans: () => [...billingQueryKeys.all, "plans"] as const,
  entitlement: () => [...billingQueryKeys.all, "entitlement"] as const,
  usage: () => [...billingQueryKeys.all, "usage"] as const,
};

export function usePlansQuery() {
  return useQuery({ queryKey: billingQueryKeys.plans(), queryFn: fetchPlans });
}

export const entitlementQueryOptions = queryOptions({
  queryKey: billingQueryKeys.entitlement(),
  queryFn: fetchEntitlement,
});

export function useEntitlementQuery() {
  return useQuery(entitlementQueryOptions);
}

export function useUsageQuery() {
  return useQuery({ queryKey: billingQueryKeys.usage(), queryFn: fetchUsage });
}

/** Runs an action that counts against a limit. A refusal also shows that the cache is stale. */
export function useMeteredMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: billingQueryKeys.all }),
  });
}
