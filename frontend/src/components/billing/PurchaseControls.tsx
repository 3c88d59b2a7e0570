import { useTranslation } from "react-i18next";

import type { Entitlement } from "@/api/billing";
import { hasErrorCode, isTransientError } from "@/api/errors";
import { closePlanPicker } from "@/components/billing/closePlanPicker";
import { Banner, Button, Text, useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePurchaseMutation } from "@/queries/store";
import type { Offer } from "@/services/billing";
import { grantsAccess, isSubscribedTo } from "@/utils/entitlement";

interface PurchaseControlsProps {
  offer: Offer;
  entitlement: Entitlement;
}

function getPurchaseKind({ offer, entitlement }: PurchaseControlsProps) {
  if (grantsAccess(entitlement)) {
    return isSubscribedTo(entitlement, offer) ? "current" : "change";
  }
  return entitlement.isTrialAvailable ? "trial" : "subscribe";
}

export function PurchaseControls({ offer, entitlement }: PurchaseControlsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const purchase = usePurchaseMutation(entitlement);

  const kind = getPurchaseKind({ offer, entitlement });
  const terms = kind === "trial" ? "trialTerms" : "terms";
  // Cancelling is the user's own choice, so it needs no message.
  const error = hasErrorCode(purchase.error, "purchase_cancelled") ? null : purchase.error;
  const canRetry = isTransientError(error) || hasErrorCode(error, "store_unreachable");

  function completePurchase(): void {
    showToast({
      message: t("billing.picker.purchased", { plan: t(`billing.tiers.${offer.tier}`) }),
    });
    closePlanPicker();
  }

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={canRetry ? t("common.retry") : t(`billing.picker.actions.${kind}`)}
        isDisabled={kind === "current" || !isOnline}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(offer, { onSuccess: completePurchase })}
      />
      <Text variant="caption" tone="tertiary" align="center">
        {t(`billing.picker.${terms}.${offer.period}`, { price: offer.price })}
      </Text>
    </>
  );
}
