import { useMutation } from "@tanstack/react-query";

import { type LoginCredentials, requestLoginLink, verifyLogin } from "@/api/auth";
import { useSession } from "@/context/SessionContext";
import { useLanguage } from "@/hooks/useLanguage";

export function useRequestLoginLinkMutation() {
  const language = useLanguage();
  return useMutation({ mutationFn: (email: string) => requestLoginLink({ email, language }) });
}

export function useSignInMutation() {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (credentials: LoginCredentials) => signIn(await verifyLogin(credentials)),
  });
}
