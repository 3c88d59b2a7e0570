import { Redirect, useLocalSearchParams } from "expo-router";

import { LoginCodeScreen } from "@/components/auth/LoginCodeScreen";
import { LoginLinkScreen } from "@/components/auth/LoginLinkScreen";

export default function VerifyRoute() {
  const { token, email } = useLocalSearchParams<{ token?: string; email?: string }>();

  if (token) {
    return <LoginLinkScreen token={token} />;
  }
  return email ? <LoginCodeScreen email={email} /> : <Redirect href="/sign-in" />;
}
