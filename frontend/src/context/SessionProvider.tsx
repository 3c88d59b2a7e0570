import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, useEffect, useState } from "react";
import { useStore } from "zustand";

import { setApiUrl } from "@/api/client";
import { useServices } from "@/context/ServicesContext";
import { SessionContext } from "@/context/SessionContext";
import { createSessionStore } from "@/context/sessionStore";
import { createQueryClient } from "@/queries/client";
import { monitorAppFocus, monitorConnectivity } from "@/queries/connectivity";

/** Provides the session and its query client. Renders nothing until both are restored. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { apiUrl, tokenStore } = useServices();
  const [store] = useState(() => createSessionStore(tokenStore));
  const [signedOutQueryClient] = useState(createQueryClient);
  const session = useStore(store);

  useEffect(() => {
    setApiUrl(apiUrl);
    return monitorConnectivity();
  }, [apiUrl]);

  useEffect(() => monitorAppFocus(), []);

  useEffect(() => {
    void store.getState().restoreSession();
    return () => store.getState().account?.close();
  }, [store]);

  if (!session.isRestored) {
    return null;
  }
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.account?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
