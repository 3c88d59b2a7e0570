import { isAxiosError } from "axios";

import { refreshSession, type Tokens } from "@/api/auth";
import { apiClient, publicClient } from "@/api/client";
import { ApiError } from "@/api/errors";

interface AuthorizationOptions {
  tokens: Tokens;
  onRefresh(tokens: Tokens): void;
  /** Called when the server rejects the refresh token. A network failure does not call it. */
  onExpire(): void;
}

export interface Authorization {
  getAccessToken(): string;
  getRefreshToken(): string;
  stop(): void;
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/** Adds the bearer header to `apiClient`, and repeats a request once after refreshing on a 401. */
export function authorizeRequests(options: AuthorizationOptions): Authorization {
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;
  let isActive = true;

  async function refreshTokens(): Promise<void> {
    try {
      tokens = await refreshSession(tokens.refreshToken);
      if (isActive) options.onRefresh(tokens);
    } catch (error) {
      if (isActive && isUnauthorized(error)) options.onExpire();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function retryUnauthorizedRequest(error: unknown) {
    const request = isUnauthorized(error) && isAxiosError(error.cause) && error.cause.config;
    if (!request || !isActive) {
      throw error;
    }
    // A 401 for an older token needs no refresh: another request has completed one.
    if (request.headers.Authorization === `Bearer ${tokens.accessToken}`) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    request.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return publicClient.request(request);
  }

  const requestInterceptorId = apiClient.interceptors.request.use((request) => {
    request.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return request;
  });
  const responseInterceptorId = apiClient.interceptors.response.use(null, retryUnauthorizedRequest);

  return {
    getAccessToken: () => tokens.accessToken,
    getRefreshToken: () => tokens.refreshToken,
    stop() {
      isActive = false;
      apiClient.interceptors.request.eject(requestInterceptorId);
      apiClient.interceptors.response.eject(responseInterceptorId);
    },
  };
}
