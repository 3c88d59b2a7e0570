import { useEffect } from "react";

import { type Entitlement, type StoreReceipt, syncEntitlement } from "@/api/billing";
import { isTransientError } from "@/api/errors";
import type { Account } from "@/context/account";
import { useServices } from "@/context/ServicesContext";
import { useAccount } from "@/context/SessionContext";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { billingKeys } from "@/queries/billing";

const PENDING_RECEIPT_KEY = "billing/pendingReceipt";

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
    account.queryClient.setQueryData(billingKeys.entitlement(), entitlement);
    void account.queryClient.invalidateQueries({ queryKey: billingKeys.all });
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

function logSyncFailure(error: unknown): void {
  if (!isTransientError(error)) {
    console.warn("Failed to sync a store receipt", error);
  }
}

/** Submits each receipt that the store emits, and a pending one on launch, resume and reconnect. */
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
    if (isOnline && isForeground) {
      submitPendingReceipt(account).catch(logSyncFailure);
    }
  }, [account, isOnline, isForeground]);
}
