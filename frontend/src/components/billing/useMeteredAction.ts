import { router } from "expo-router";

import type { Counter } from "@/api/billing";
import { ApiError } from "@/api/errors";
import { useAiConsent } from "@/components/billing/useAiConsent";
import { useUpgradePrompt } from "@/components/billing/useUpgradePrompt";
import { useIsMounted } from "@/hooks/useIsMounted";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMeteredMutation } from "@/queries/billing";

export interface MeteredActionOptions {
  counter: Counter;
  /** True if the action sends the user's data to the AI provider, which needs consent. */
  isAiAction?: boolean;
  /** Called before the plan picker opens, so that the caller can close a sheet. */
  onOpenPlans?(): void;
}

function isPaymentRequired(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 402;
}

/** Runs actions that count against a monthly limit. `MeteredActionButton` is its usual view. */
export function useMeteredAction({ counter, isAiAction, onOpenPlans }: MeteredActionOptions) {
  const isOnline = useIsOnline();
  const isMounted = useIsMounted();
  const requestConsent = useAiConsent();
  const showUpgradePrompt = useUpgradePrompt(counter);
  const mutation = useMeteredMutation();

  async function offerUpgrade(error: unknown): Promise<void> {
    if (isPaymentRequired(error) && (await showUpgradePrompt(error))) {
      onOpenPlans?.();
      router.push("/plans");
    }
  }

  /**
   * Never rejects: an HTTP 402 opens a prompt, and any other failure becomes `error`.
   * `onSuccess` is skipped if the user has left the screen.
   */
  function runAction<Result>(action: () => Promise<Result>, onSuccess?: (result: Result) => void) {
    async function runWithConsent(): Promise<void> {
      if (isAiAction && !(await requestConsent())) {
        return;
      }
      const result = await action();
      if (isMounted()) {
        onSuccess?.(result);
      }
    }
    return mutation.mutateAsync(runWithConsent).catch(offerUpgrade);
  }

  return {
    runAction,
    isPending: mutation.isPending,
    isOffline: !isOnline,
    error: isPaymentRequired(mutation.error) ? null : mutation.error,
  };
}
