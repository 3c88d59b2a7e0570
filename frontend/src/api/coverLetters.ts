import { AI_TIMEOUT_MS, apiClient, deleteResource } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type CoverLetter = Schemas["CoverLetter"];
export type CreateLetterRequest = Schemas["CreateCoverLetterRequest"];
export type RegenerateLetterRequest = Schemas["RegenerateCoverLetterRequest"];

export function fetchCoverLetters(): Promise<CoverLetter[]> {
  return fetchAllPages<CoverLetter>("/cover-letters");
}

export async function fetchCoverLetter(letterId: string): Promise<CoverLetter> {
  const response = await apiClient.get<CoverLetter>(`/cover-letters/${letterId}`);
  return response.data;
}

export async function createCoverLetter(request: CreateLetterRequest): Promise<CoverLetter> {
  const response = await apiClient.post<CoverLetter>("/cover-letters", request, {
    timeout: AI_TIMEOUT_MS,
  });
  return response.data;
}

export async function updateCoverLetter(
  letterId: string,
  changes: Schemas["PatchedUpdateCoverLetterRequest"],
): Promise<CoverLetter> {
  const response = await apiClient.patch<CoverLetter>(`/cover-letters/${letterId}`, changes);
  return response.data;
}

export async function regenerateCoverLetter(
  letterId: string,
  request: RegenerateLetterRequest,
): Promise<CoverLetter> {
  const response = await apiClient.post<CoverLetter>(
    `/cover-letters/${letterId}/regenerate`,
    request,
    { timeout: AI_TIMEOUT_MS },
  );
  return response.data;
}

export function deleteCoverLetter(letterId: string): Promise<void> {
  return deleteResource(`/cover-letters/${letterId}`);
}
