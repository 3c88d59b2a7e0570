import { hashKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

interface PendingRequest {
  id: string;
  inputHash: string;
}

/**
 * Returns a function that calls `sendRequest` with the UUID of the resource to create. The UUID is
 * reused until the request succeeds or `input` changes, so the server recognises a repeated request
 * and counts its usage once. Each `scope`, such as a line id, keeps its own UUID.
 */
export function useRequestId() {
  const [requestsByScope] = useState(() => new Map<string, PendingRequest>());

  return async function withRequestId<Result>(
    input: unknown,
    sendRequest: (id: string) => Promise<Result>,
    scope = "",
  ): Promise<Result> {
    const inputHash = hashKey([input]);
    const previousRequest = requestsByScope.get(scope);
    const id = previousRequest?.inputHash === inputHash ? previousRequest.id : randomUUID();
    requestsByScope.set(scope, { id, inputHash });

    const result = await sendRequest(id);
    if (requestsByScope.get(scope)?.id === id) requestsByScope.delete(scope);
    return result;
  };
}
