import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/components/account/useErrorToast";
import { useAiConsent } from "@/components/billing/useAiConsent";
import { SwitchRow, useToast } from "@/components/ui";
import { useUpdateUserMutation } from "@/queries/users";

export function AiConsentRow({ hasConsent }: { hasConsent: boolean }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestConsent = useAiConsent();
  const withdrawal = useUpdateUserMutation();

  async function withdrawConsent(): Promise<void> {
    await withdrawal.mutateAsync({ hasAiConsent: false });
    showToast({ message: t("account.consent.withdrawn") });
  }

  return (
    <SwitchRow
      icon="sparkles-outline"
      label={t("account.consent.title")}
      description={t("account.consent.description")}
      value={hasConsent && !withdrawal.isPending}
      onChange={(isOn) => (isOn ? requestConsent() : withdrawConsent()).catch(showError)}
    />
  );
}
