import type { TFunction } from "i18next";
import { object, string } from "yup";

import { MAX_JOB_FIELD_LENGTH, MAX_JOB_TEXT_LENGTH, MIN_JOB_TEXT_LENGTH } from "@/constants/cvs";

/** Validates the form values `text`, `title` and `company`, which `JobPostFields` edits. */
export function createJobPostSchema(t: TFunction) {
  const createTextSchema = (limit: number) =>
    string().trim().max(limit, t("ui.tooLong", { limit }));
  return object({
    text: createTextSchema(MAX_JOB_TEXT_LENGTH)
      .required(t("match.form.textRequired"))
      .min(MIN_JOB_TEXT_LENGTH, t("match.form.textTooShort", { limit: MIN_JOB_TEXT_LENGTH })),
    title: createTextSchema(MAX_JOB_FIELD_LENGTH),
    company: createTextSchema(MAX_JOB_FIELD_LENGTH),
  });
}
