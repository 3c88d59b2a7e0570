import { AI_TIMEOUT_MS, apiClient } from "@/api/client";
import type { Cv } from "@/api/cvs";
import type { Schemas } from "@/api/types";

export type Tailoring = Schemas["Tailoring"];
export type TailoredLine = Schemas["TailoredLine"];
export type TailoredCvRequest = Schemas["CreateTailoredCvRequest"];

export async function createTailoredCv(request: TailoredCvRequest): Promise<Cv> {
  const response = await apiClient.post<Cv>("/tailored-cvs", request, { timeout: AI_TIMEOUT_MS });
  return response.data;
}

export async function fetchTailoring(cvId: string): Promise<Tailoring> {
  const response = await apiClient.get<Tailoring>(`/tailored-cvs/${cvId}`);
  return response.data;
}

export async function revertTailoredLine(cvId: string, lineId: string): Promise<Tailoring> {
  const response = await apiClient.post<Tailoring>(`/tailored-cvs/${cvId}/revert`, { lineId });
  return response.data;
}
