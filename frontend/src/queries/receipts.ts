import { CancelledError } from "@tanstack/react-query";
import { useEffect } from "react";

import { type Entitlement, type StoreReceipt, syncEntitlement } from "@/api/billing";
import { hasErrorCode, isTransientError } from "@/api/errors";
import type { Account } from "@/context/account";
import { useServices } from "@/context/ServicesContext";
import { useAccount } from "@/context/SessionContext";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { billingQueryKeys, entitlementQueryOptions } from "@/queries/billing";
import { BillingError, type BillingService } from "@/services/billing";

const PENDING_RECEIPT_KEY = "billing/pendingReceipt";
const RETRY_INTERVAL_MS = 30_000;

async function removePendingReceipt(
  { storage }: Account,
  { receipt }: StoreReceipt,
): Promise<void> {
  // The store may have issued a newer receipt during the request.
  const pending = await storage.read<StoreReceipt>(PENDING_RECEIPT_KEY);
  if (pending?.receipt === receipt) {
    await storage.remove(PENDING_RECEIPT_KEY);
  }
}

/** Sends `receipt` to the server. It stays on the device until the server accepts or refuses it. */
export async function submitReceipt(account: Account, receipt: StoreReceipt): Promise<Entitlement> {
  await account.storage.write(PENDING_RECEIPT_KEY, receipt);
  try {
    const entitlement = await syncEntitlement(receipt);
    await removePendingReceipt(account, receipt);
    account.queryClient.setQueryData(billingQueryKeys.entitlement(), entitlement);
    void account.queryClient.invalidateQueries({ queryKey: billingQueryKeys.all });
    return entitlement;
  } catch (error) {
    if (!isTransientError(error)) {
      await removePendingReceipt(account, receipt);
    }
    throw error;
  }
}

/** Resolves to null when no receipt is pending. */
export async function submitPendingReceipt(account: Account): Promise<Entitlement | null> {
  const receipt = await account.storage.read<StoreReceipt>(PENDING_RECEIPT_KEY);
  return receipt && submitReceipt(account, receipt);
}

/** Submits a pending receipt, then the store's latest, which reports changes that had no event. */
async function syncReceipts(account: Account, billing: BillingService): Promise<void> {
  await submitPendingReceipt(account);
  const { tier } = await account.queryClient.fetchQuery(entitlementQueryOptions);
  // An account that never had a plan must not claim this phone's subscription without being asked.
  const receipt = tier === "none" ? null : await billing.restore();
  if (receipt) {
    await submitReceipt(account, receipt);
  }
}

function logSyncFailure(error: unknown): void {
  const isExpected =
    isTransientError(error) ||
    error instanceof BillingError ||
    // The phone's store account can belong to another Hirelight account.
    hasErrorCode(error, "receipt_in_use") ||
    // Sign-out cancels the entitlement query.
    error instanceof CancelledError;
  if (!isExpected) {
    console.warn("Failed to sync a store receipt", error);
  }
}

/** Submits each receipt that the store emits, and syncs on launch, resume and reconnect. */
export function useReceiptSync(): void {
  const account = useAccount();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      billing.onEntitlementChanged((receipt) =>
        submitReceipt(account, receipt).catch(logSyncFailure),
      ),
    [account, billing],
  );

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    syncReceipts(account, billing).catch(logSyncFailure);
    const retryTimer = setInterval(
      () => submitPendingReceipt(account).catch(logSyncFailure),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(retryTimer);
  }, [account, billing, isOnline, isForeground]);
}
