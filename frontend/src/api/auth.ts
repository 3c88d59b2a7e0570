import { publicClient } from "@/api/client";
import type { Schemas } from "@/api/types";

export type Login = Schemas["LoginResult"];
export type Tokens = Schemas["TokenPair"];
export type LoginCredentials = { token: string } | { email: string; code: string };

export async function requestLoginLink(body: Schemas["LoginLinkRequest"]): Promise<void> {
  await publicClient.post("/auth/link", body);
}

export async function verifyLogin(credentials: LoginCredentials): Promise<Login> {
  const response = await publicClient.post<Login>("/auth/verify", credentials);
  return response.data;
}

export async function refreshSession(refreshToken: string): Promise<Tokens> {
  const response = await publicClient.post<Tokens>("/auth/refresh", { refreshToken });
  return response.data;
}

export async function revokeSession(refreshToken: string): Promise<void> {
  await publicClient.post("/auth/logout", { refreshToken });
}
