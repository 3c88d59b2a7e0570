import { Redirect } from "expo-router";

import { LoginLinkScreen } from "@/components/auth/LoginLinkScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function VerifyRoute() {
  const { token } = useRouteParams<{ token?: string }>();
  return token ? <LoginLinkScreen token={token} /> : <Redirect href="/" />;
}
