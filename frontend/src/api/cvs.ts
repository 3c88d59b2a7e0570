import { apiClient, deleteResource } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type Cv = Schemas["CvDocument"];
export type CvSummary = Schemas["CvSummary"];
export type CvSection = Schemas["CvSection"];
export type CvLine = Schemas["CvLine"];
export type CvChanges = Schemas["PatchedUpdateCvRequest"];
export type ParserRisk = Cv["parserRisks"][number];

export function fetchCvSummaries(): Promise<CvSummary[]> {
  return fetchAllPages<CvSummary>("/cv-summaries");
}

export async function fetchCv(cvId: string): Promise<Cv> {
  const response = await apiClient.get<Cv>(`/cvs/${cvId}`);
  return response.data;
}

export async function createCv(request: Schemas["CreateCvRequest"]): Promise<Cv> {
  const response = await apiClient.post<Cv>("/cvs", request);
  return response.data;
}

export async function updateCv(cvId: string, changes: CvChanges): Promise<Cv> {
  const response = await apiClient.patch<Cv>(`/cvs/${cvId}`, changes);
  return response.data;
}

export function deleteCv(cvId: string): Promise<void> {
  return deleteResource(`/cvs/${cvId}`);
}
