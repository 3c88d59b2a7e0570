import { useTranslation } from "react-i18next";

import type { Entitlement } from "@/api/billing";
import { Button, useErrorToast, useToast } from "@/components/ui";
import { useRestorePurchaseMutation } from "@/queries/store";
import { grantsAccess } from "@/utils/entitlement";

export function RestorePurchaseButton({ onRestored }: { onRestored?: () => void }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const showToast = useToast();
  const restorePurchase = useRestorePurchaseMutation();

  function reportResult(entitlement: Entitlement | null): void {
    if (entitlement && grantsAccess(entitlement)) {
      showToast({ message: t("billing.restore.restored") });
      onRestored?.();
    } else {
      showToast({ tone: "info", message: t("billing.restore.notFound") });
    }
  }

  return (
    <Button
      variant="text"
      size="compact"
      label={t("billing.restore.action")}
      isLoading={restorePurchase.isPending}
      onPress={() =>
        restorePurchase.mutate(undefined, { onSuccess: reportResult, onError: showError })
      }
    />
  );
}
