import { apiClient } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type JobDescription = Schemas["JobDescription"];

export function fetchJobDescriptions(): Promise<JobDescription[]> {
  return fetchAllPages<JobDescription>("/job-descriptions");
}

export async function fetchJobDescription(id: string): Promise<JobDescription> {
  const response = await apiClient.get<JobDescription>(`/job-descriptions/${id}`);
  return response.data;
}

/** Repeating a request returns the stored job description. */
export async function createJobDescription(
  request: Schemas["CreateJobDescriptionRequest"],
): Promise<JobDescription> {
  const response = await apiClient.post<JobDescription>("/job-descriptions", request);
  return response.data;
}
