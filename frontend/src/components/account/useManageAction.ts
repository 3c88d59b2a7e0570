import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/components/ui";
import { useManageSubscriptionMutation } from "@/queries/store";

/** Returns the props of a button that opens the store's subscription settings. */
export function useManageAction() {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const manageSubscription = useManageSubscriptionMutation();

  return {
    label: t("account.plan.manage"),
    isLoading: manageSubscription.isPending,
    onPress: () => manageSubscription.mutate(undefined, { onError: showError }),
  };
}
