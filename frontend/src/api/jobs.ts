import { apiClient } from "@/api/client";
import type { JobDescription } from "@/api/jobDescriptions";
import { fetchPage, type Page } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type JobPosting = Schemas["JobPosting"];

export interface JobFilters {
  keywords: string;
  location: string;
  isRemoteOnly: boolean;
  seniority: Schemas["Seniority"] | null;
  maxAgeDays: number | null;
}

export function searchJobs(
  filters: JobFilters,
  cvId: string | undefined,
  next: string | null,
): Promise<Page<JobPosting>> {
  // axios omits null and undefined parameters.
  const params = {
    q: filters.keywords.trim() || null,
    location: filters.location.trim() || null,
    remote: filters.isRemoteOnly || null,
    seniority: filters.seniority,
    days: filters.maxAgeDays,
    cvId,
  };
  return fetchPage<JobPosting>("/jobs", params, next);
}

export async function fetchJob(externalId: string, cvId: string | undefined): Promise<JobPosting> {
  const response = await apiClient.get<JobPosting>(`/jobs/${encodeURIComponent(externalId)}`, {
    params: { cvId },
  });
  return response.data;
}

/** Repeating a request returns the stored job description. */
export async function saveAsJobDescription(externalId: string): Promise<JobDescription> {
  const response = await apiClient.post<JobDescription>("/job-descriptions/from-posting", {
    externalId,
  });
  return response.data;
}
