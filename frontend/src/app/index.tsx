import { Redirect } from "expo-router";

import { useSession } from "@/context/SessionContext";

/** The launch route, and the router's fallback whenever sign-in or sign-out removes a screen. */
export default function IndexRoute() {
  const { account, isNewUser } = useSession();

  if (!account) {
    return <Redirect href="/sign-in" />;
  }
  return <Redirect href={isNewUser ? "/plans" : "/cvs"} />;
}
