import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/ui";
import { userQueryOptions, useUpdateUserMutation } from "@/queries/users";

/** Returns a function that resolves to true once the user has agreed to share data with the AI. */
export function useAiConsent(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const updateUser = useUpdateUserMutation();

  return async function requestConsent() {
    const user = await queryClient.ensureQueryData(userQueryOptions);
    if (user.hasAiConsent) {
      return true;
    }
    const hasAgreed = await confirm({
      title: t("billing.consent.title"),
      message: t("billing.consent.message"),
      confirmLabel: t("billing.consent.agree"),
      cancelLabel: t("common.notNow"),
    });
    if (hasAgreed) {
      await updateUser.mutateAsync({ hasAiConsent: true });
    }
    return hasAgreed;
  };
}
