import { Stack } from "expo-router";

import { AccountSync } from "@/components/navigation/AccountSync";
import { useSession } from "@/context/SessionContext";

export function RootNavigator() {
  const { account } = useSession();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" options={{ animation: "none" }} />
        <Stack.Screen name="verify" />
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(auth)" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={account !== null}>
          <Stack.Screen name="(app)" options={{ animation: "fade" }} />
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
      {account && <AccountSync key={account.id} />}
    </>
  );
}
