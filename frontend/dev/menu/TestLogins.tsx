import { useMutation } from "@tanstack/react-query";

import type { Login } from "@/api/auth";
import { publicClient } from "@/api/client";
import { Banner, ListRow, Section } from "@/components/ui";
import { useSession } from "@/context/SessionContext";

const TEST_LOGINS = [
  { title: "Starter trial", request: { email: "starter@example.com", tier: "starter" } },
  { title: "Pro trial", request: { email: "pro@example.com", tier: "pro" } },
  { title: "Premium trial", request: { email: "premium@example.com", tier: "premium" } },
  {
    title: "Expired plan",
    request: { email: "expired@example.com", tier: "pro", status: "expired" },
  },
  { title: "No plan", request: { email: "none@example.com", tier: "none" } },
];

export function TestLogins({ onSignedIn }: { onSignedIn: () => void }) {
  const { signIn, signOut } = useSession();
  const testLogin = useMutation({
    mutationFn: async (request: object) => {
      const response = await publicClient.post<Login>("/dev/test-login", request);
      await signOut();
      await signIn(response.data);
    },
    onSuccess: onSignedIn,
  });

  return (
    <Section title="Test logins">
      {testLogin.error && <Banner tone="danger" message={testLogin.error.message} />}
      {TEST_LOGINS.map(({ title, request }) => (
        <ListRow
          key={title}
          icon="person-outline"
          title={title}
          subtitle={request.email}
          isDisabled={testLogin.isPending}
          onPress={() => testLogin.mutate(request)}
        />
      ))}
    </Section>
  );
}
