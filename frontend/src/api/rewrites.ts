import { AI_TIMEOUT_MS, apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

export type Rewrite = Schemas["Rewrite"];
export type FactWarning = Rewrite["warnings"][number];
type ResolvedRewrite = Schemas["ResolvedRewrite"];

export async function createRewrite(request: Schemas["CreateRewriteRequest"]): Promise<Rewrite> {
  const response = await apiClient.post<Rewrite>("/rewrites", request, { timeout: AI_TIMEOUT_MS });
  return response.data;
}

export async function resolveRewrite(
  rewriteId: string,
  request: Schemas["PatchedUpdateRewriteRequest"],
): Promise<ResolvedRewrite> {
  const response = await apiClient.patch<ResolvedRewrite>(`/rewrites/${rewriteId}`, request);
  return response.data;
}
