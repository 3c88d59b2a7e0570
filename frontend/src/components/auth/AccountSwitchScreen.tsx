import { useTranslation } from "react-i18next";

import { useSignOutRequest } from "@/components/account/useSignOutRequest";
import { Button, EmptyState, Screen } from "@/components/ui";
import { navigateBack } from "@/utils/navigation";

/** Shown for a login link while an account is signed in. The link is used after sign-out. */
export function AccountSwitchScreen() {
  const { t } = useTranslation();
  const requestSignOut = useSignOutRequest();

  return (
    <Screen
      title={t("auth.link.title")}
      footer={
        <>
          <Button label={t("account.signOut.cancel")} onPress={navigateBack} />
          <Button variant="text" label={t("auth.link.switchAccount")} onPress={requestSignOut} />
        </>
      }
    >
      <EmptyState
        icon="person-circle-outline"
        title={t("auth.link.signedInTitle")}
        message={t("auth.link.signedInMessage")}
      />
    </Screen>
  );
}
