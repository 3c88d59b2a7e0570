import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAiConsent } from "@/components/billing/useAiConsent";
import { SwitchRow, Text, useErrorToast, useToast } from "@/components/ui";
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
    <View className="gap-1.5">
      <SwitchRow
        icon="sparkles-outline"
        label={t("account.consent.title")}
        value={hasConsent && !withdrawal.isPending}
        onChange={(isOn) => (isOn ? requestConsent() : withdrawConsent()).catch(showError)}
      />
      <Text variant="caption" tone="tertiary" className="px-4">
        {t("account.consent.description")}
      </Text>
    </View>
  );
}
