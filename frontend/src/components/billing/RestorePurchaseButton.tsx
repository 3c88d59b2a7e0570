import { useTranslation } from "react-i18next";

import type { Entitlement } from "@/api/billing";
import { Button, useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRestorePurchaseMutation } from "@/queries/store";
import { grantsAccess } from "@/utils/entitlement";

export function RestorePurchaseButton({ onRestored }: { onRestored?: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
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

  function reportError(error: Error): void {
    showToast({ tone: "danger", message: getErrorMessage(error) });
  }

  return (
    <Button
      variant="text"
      size="compact"
      label={t("billing.restore.action")}
      isLoading={restorePurchase.isPending}
      onPress={() =>
        restorePurchase.mutate(undefined, { onSuccess: reportResult, onError: reportError })
      }
    />
  );
}
