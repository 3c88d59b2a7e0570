import { type AxiosInstance, create, isAxiosError } from "axios";

import { convertAxiosError, hasErrorCode, isConnectionError } from "@/api/errors";
import { createEmitter } from "@/utils/emitter";

const DEFAULT_TIMEOUT_MS = 15_000;

/** Longer than the server's 45 s deadline, so that its `ai_timeout` response arrives first. */
export const AI_TIMEOUT_MS = 50_000;

/** Emits when a request ends without a response. */
export const connectionFailures = createEmitter<void>();

function rejectWithApiError(error: unknown): never {
  if (!isAxiosError(error)) {
    throw error;
  }
  const apiError = convertAxiosError(error);
  if (isConnectionError(apiError)) {
    connectionFailures.emit();
  }
  throw apiError;
}

function createClient(): AxiosInstance {
  const client = create({
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(null, rejectWithApiError);
  return client;
}

/** For routes that need no session. */
export const publicClient = createClient();

/** For the signed-in account's routes. `authorizeRequests` adds the bearer header. */
export const apiClient = createClient();

/** A 404 counts as success, because it follows a lost response or a deletion on another device. */
export async function deleteResource(path: string): Promise<void> {
  try {
    await apiClient.delete(path);
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}

export function setApiUrl(apiUrl: string): void {
  publicClient.defaults.baseURL = apiUrl;
  apiClient.defaults.baseURL = apiUrl;
}
