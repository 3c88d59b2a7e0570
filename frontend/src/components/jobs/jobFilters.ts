import type { JobFilters } from "@/api/jobs";

export const EMPTY_FILTERS: JobFilters = {
  keywords: "",
  location: "",
  isRemoteOnly: false,
  seniority: null,
  maxAgeDays: null,
};

export const MAX_AGE_OPTIONS = [
  { days: 1, labelKey: "jobs.filters.lastDay" },
  { days: 7, labelKey: "jobs.filters.lastWeek" },
  { days: 30, labelKey: "jobs.filters.lastMonth" },
] as const;

export interface FilterProps {
  filters: JobFilters;
  onChange: (changes: Partial<JobFilters>) => void;
}
