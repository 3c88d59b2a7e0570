import { hashKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useCallback, useRef } from "react";

type WithRequestId = <Result>(
  input: unknown,
  sendRequest: (id: string) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that calls `sendRequest` with the UUID of the resource to create. The UUID is
 * reused until the request succeeds or `input` changes, so a Retry after a lost response returns
 * the stored resource and counts no usage.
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
