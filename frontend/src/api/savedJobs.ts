import { apiClient, deleteResource } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type SavedJob = Schemas["SavedJob"];
export type SkillGapSummary = Schemas["SkillGapSummary"];

export function fetchSavedJobs(cvId: string | undefined): Promise<SavedJob[]> {
  return fetchAllPages<SavedJob>("/saved-jobs", { cvId });
}

export async function fetchSkillGaps(cvId: string): Promise<SkillGapSummary> {
  const response = await apiClient.get<SkillGapSummary>("/skill-gaps", { params: { cvId } });
  return response.data;
}

export async function createSavedJob(externalId: string): Promise<SavedJob> {
  const response = await apiClient.post<SavedJob>("/saved-jobs", { externalId });
  return response.data;
}

export function deleteSavedJob(externalId: string): Promise<void> {
  return deleteResource(`/saved-jobs/${encodeURIComponent(externalId)}`);
}
