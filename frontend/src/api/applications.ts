import { apiClient, deleteResource } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type Application = Schemas["Application"];
export type Stage = Schemas["Stage"];
/** The fields that the user edits. */
export type ApplicationValues = Omit<Application, "id" | "stageChangedAt" | "stageHistory">;

export function fetchApplications(): Promise<Application[]> {
  return fetchAllPages<Application>("/applications");
}

export async function createApplication(
  request: Schemas["CreateApplicationRequest"],
): Promise<Application> {
  const response = await apiClient.post<Application>("/applications", request);
  return response.data;
}

export async function updateApplication(
  applicationId: string,
  request: Schemas["PatchedUpdateApplicationRequest"],
): Promise<Application> {
  const response = await apiClient.patch<Application>(`/applications/${applicationId}`, request);
  return response.data;
}

export function deleteApplication(applicationId: string): Promise<void> {
  return deleteResource(`/applications/${applicationId}`);
}
