import { MutationCache, onlineManager, QueryClient } from "@tanstack/react-query";

import { hasErrorCode, isConnectionError } from "@/api/errors";
import { PERSISTED } from "@/queries/persistence";

const STALE_TIME_MS = 30_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount === 0 && onlineManager.isOnline() && hasErrorCode(error, "offline", "server_error")
  );
}

export function createQueryClient(): QueryClient {
  // With `networkMode: "always"`, an offline request fails at once instead of pausing, so no
  // spinner waits for a network and no mutation runs later without the user's knowledge.
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: "always",
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError(error) {
        // The server may have applied a request whose response was lost.
        if (isConnectionError(error) && onlineManager.isOnline()) {
          void queryClient.invalidateQueries({ queryKey: [PERSISTED] });
        }
      },
    }),
  });
  queryClient.setQueryDefaults([PERSISTED], { gcTime: Infinity });
  return queryClient;
}
