import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";

import { createCv, fetchCv } from "@/api/cvs";
import { type CvFile, uploadCvFile } from "@/api/files";
import { billingQueryKeys } from "@/queries/billing";
import { cacheCv, cvQueryKeys, isProcessing } from "@/queries/cvs";
import { useServerEvent } from "@/queries/events";

const POLL_INTERVAL_MS = 1500;

/** Uploads `file` and creates its CV. Unmounting cancels a transfer that is still running. */
export function useUploadCvMutation(file: CvFile) {
  const queryClient = useQueryClient();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const abortController = useRef<AbortController>(null);
  // Kept until the server answers, so that a Retry after a lost response creates no second CV.
  const pendingRequest = useRef<{ id: string; fileKey: string }>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function uploadFile(): Promise<string> {
    abortController.current = new AbortController();
    setUploadedFraction(0);
    return uploadCvFile(file, {
      signal: abortController.current.signal,
      onProgress: setUploadedFraction,
    });
  }

  const mutation = useMutation({
    async mutationFn() {
      pendingRequest.current ??= { id: randomUUID(), fileKey: await uploadFile() };
      return createCv(pendingRequest.current);
    },
    onSuccess() {
      pendingRequest.current = null;
      void queryClient.invalidateQueries({ queryKey: cvQueryKeys.list() });
    },
  });
  return { ...mutation, uploadedFraction };
}

/** Follows a CV until it is ready or has failed, by server events and, if they are lost, polling. */
export function useCvProcessingQuery(cvId: string | undefined) {
  const queryClient = useQueryClient();
  const queryKey = ["cvProcessing", cvId];
  const query = useQuery({
    queryKey,
    queryFn: cvId ? () => fetchCv(cvId) : skipToken,
    refetchInterval: ({ state }) =>
      !state.data || isProcessing(state.data) ? POLL_INTERVAL_MS : false,
    gcTime: 0,
  });
  const cv = query.data;

  useServerEvent(({ id }) => {
    // Without the cancellation, `refetch` would reuse a first fetch that predates the event.
    if (id === cvId) void queryClient.cancelQueries({ queryKey }).then(() => query.refetch());
  });

  useEffect(() => {
    if (cv?.status !== "ready") return;
    cacheCv(queryClient, cv);
    void queryClient.invalidateQueries({ queryKey: billingQueryKeys.usage() });
  }, [queryClient, cv]);

  return query;
}
