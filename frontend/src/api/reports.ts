import { apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

export type AtsReport = Schemas["AtsReport"];
export type AtsFix = Schemas["AtsFix"];
export type AtsNote = Schemas["AtsNote"];
export type AtsMessage = Schemas["AtsMessage"];

export async function fetchLatestReport(cvId: string): Promise<AtsReport> {
  const response = await apiClient.get<AtsReport>(`/cvs/${cvId}/report`);
  return response.data;
}

export async function createReport(cvId: string, id: string): Promise<AtsReport> {
  const response = await apiClient.post<AtsReport>(`/cvs/${cvId}/reports`, { id });
  return response.data;
}
