import { HeaderlessStack } from "@/components/navigation/HeaderlessStack";
import { useSession } from "@/context/SessionContext";

// Keeps the tabs below a deep-linked screen, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  const { account } = useSession();
  // If one render covers a sign-out and a sign-in, no screen may keep the first account's state.
  return <HeaderlessStack key={account?.id} />;
}
