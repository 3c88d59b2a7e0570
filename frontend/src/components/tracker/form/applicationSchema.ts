import type { TFunction } from "i18next";
import { object, string } from "yup";

import { MAX_JOB_FIELD_LENGTH } from "@/constants/cvs";
import { MAX_JOB_URL_LENGTH, MAX_NOTES_LENGTH } from "@/constants/tracker";
import { isValidJobUrl, normalizeJobUrl } from "@/utils/jobUrl";

/** Validates an application's text fields. `cast` returns them as they are stored. */
export function createApplicationSchema(t: TFunction) {
  const createTextSchema = (limit: number) =>
    string().default("").max(limit, t("ui.tooLong", { limit }));
  return object({
    title: createTextSchema(MAX_JOB_FIELD_LENGTH).trim().required(t("tracker.form.titleRequired")),
    company: createTextSchema(MAX_JOB_FIELD_LENGTH)
      .trim()
      .required(t("tracker.form.companyRequired")),
    jobUrl: createTextSchema(MAX_JOB_URL_LENGTH)
      .transform(normalizeJobUrl)
      .test("url", t("tracker.form.jobUrlInvalid"), (url) => url === "" || isValidJobUrl(url)),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  });
}
