import { Redirect } from "expo-router";

import { LoginCodeScreen } from "@/components/auth/LoginCodeScreen";
import { useRouteParams } from "@/hooks/useRouteParams";

export default function LoginCodeRoute() {
  const { email } = useRouteParams<{ email?: string }>();
  return email ? <LoginCodeScreen email={email} /> : <Redirect href="/sign-in" />;
}
