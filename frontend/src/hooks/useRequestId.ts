import { hashKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useCallback, useRef } from "react";

type WithRequestId = <Result>(
  input: unknown,
  sendRequest: (id: string) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that calls `sendRequest` with the UUID of the resource to create. The UUID is
 * reused until the request succeeds or `input` changes, so the server recognises a repeated request
 * and counts its usage once.
 */
export function useRequestId(): WithRequestId {
  const pendingRequest = useRef<{ inputHash: string; id: string } | null>(null);

  return useCallback(async (input, sendRequest) => {
    const inputHash = hashKey([input]);
    if (pendingRequest.current?.inputHash !== inputHash) {
      pendingRequest.current = { inputHash, id: randomUUID() };
    }
    const result = await sendRequest(pendingRequest.current.id);
    pendingRequest.current = null;
    return result;
  }, []);
}
