import { useTranslation } from "react-i18next";

import { useSignOutRequest } from "@/components/account/useSignOutRequest";
import { ListRow } from "@/components/ui";

export function SignOutRow() {
  const { t } = useTranslation();
  const requestSignOut = useSignOutRequest();

  return (
    <ListRow
      icon="log-out-outline"
      title={t("account.signOut.action")}
      hasChevron={false}
      onPress={requestSignOut}
    />
  );
}
