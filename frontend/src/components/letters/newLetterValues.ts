import type { TFunction } from "i18next";
import { lazy, object, string } from "yup";

import { createJobPostSchema } from "@/components/match/jobPostSchema";
import type { JobPost } from "@/queries/jobPostDraft";

import type { LetterStyle } from "./LetterStyleFields";

export const JOB_SOURCES = ["pasted", "saved"] as const;

export interface NewLetterValues extends JobPost, LetterStyle {
  cvId: string;
  jobSource: (typeof JOB_SOURCES)[number];
  /** Empty until the user picks a saved job. */
  jobDescriptionId: string;
}

/** Validates only the fields of the selected `jobSource`. */
export function createNewLetterSchema(t: TFunction) {
  return lazy((values: NewLetterValues) =>
    values.jobSource === "saved"
      ? object({ jobDescriptionId: string().required(t("letters.new.jobRequired")) })
      : createJobPostSchema(t),
  );
}
