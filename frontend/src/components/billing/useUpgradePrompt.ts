import { useTranslation } from "react-i18next";

import type { Counter } from "@/api/billing";
import type { ApiError } from "@/api/errors";
import { useConfirm } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { triggerHaptic } from "@/utils/haptics";

/**
 * Returns a function that presents an HTTP 402 as the limit message or the upgrade prompt.
 * It resolves to true if the user chooses to see the plans.
 */
export function useUpgradePrompt(counter: Counter): (refusal: ApiError) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatResetDate } = useFormatters();
  const confirm = useConfirm();

  function describeRefusal({ code, params }: ApiError) {
    if (code !== "limit_reached") {
      return { title: t("billing.upgrade.title"), message: t("billing.upgrade.message") };
    }
    return {
      title: t(`billing.limit.titles.${counter}`),
      message: t("billing.limit.message", { date: formatResetDate(String(params.resetDate)) }),
    };
  }

  return function showUpgradePrompt(refusal) {
    triggerHaptic("warning");
    return confirm({
      ...describeRefusal(refusal),
      confirmLabel: t("billing.upgrade.seePlans"),
      cancelLabel: t("common.notNow"),
    });
  };
}
