import { Redirect, router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { isTransientError } from "@/api/errors";
import { AccountSwitchScreen } from "@/components/auth/AccountSwitchScreen";
import { EmptyState, ErrorState, LoadingState, Screen } from "@/components/ui";
import { useSession } from "@/context/SessionContext";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useSignInMutation } from "@/queries/auth";

function LoginLinkStatus({ token }: { token: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: signIn, error } = useSignInMutation();

  useEffect(() => signIn({ token }), [signIn, token]);

  if (!error) {
    return <LoadingState label={t("auth.link.signingIn")} />;
  }
  if (isTransientError(error)) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => signIn({ token })} />;
  }
  return (
    <EmptyState
      icon="time-outline"
      title={t("errors.link_expired")}
      message={t("auth.link.expiredMessage")}
      action={{ label: t("auth.link.requestNew"), onPress: () => router.dismissTo("/sign-in") }}
    />
  );
}

export function LoginLinkScreen({ token }: { token: string }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const [initialAccount] = useState(account);

  if (account) {
    return account === initialAccount ? <AccountSwitchScreen /> : <Redirect href="/" />;
  }
  return (
    <Screen title={t("auth.link.title")}>
      <LoginLinkStatus token={token} />
    </Screen>
  );
}
