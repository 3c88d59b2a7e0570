import { useFormik } from "formik";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import type { JobDescription } from "@/api/jobDescriptions";
import {
  DEFAULT_QUESTION_COUNT,
  INTERVIEW_SENIORITIES,
  INTERVIEW_STYLES,
  MAX_QUESTION_COUNT,
  MAX_ROLE_LENGTH,
  MIN_QUESTION_COUNT,
} from "@/constants/interviews";
import { useLanguage } from "@/hooks/useLanguage";
import { SUPPORTED_LANGUAGES } from "@/locales/languages";
import { useJobDescriptionQuery } from "@/queries/jobDescriptions";
import { removeGenderMarker } from "@/templates/jobTitle";

/** Query parameters that prefill the form. An invalid value is ignored. */
export type SetupParams = {
  role?: string;
  seniority?: string;
  style?: string;
  questionCount?: string;
  language?: string;
  cvId?: string;
  jobDescriptionId?: string;
};

function parseQuestionCount(param: string | undefined): number {
  const count = Number(param);
  const isValid =
    Number.isInteger(count) && count >= MIN_QUESTION_COUNT && count <= MAX_QUESTION_COUNT;
  return isValid ? count : DEFAULT_QUESTION_COUNT;
}

/** The linked job supplies the role and the seniority, unless the user or `params` set them. */
export function useSetupForm(params: SetupParams) {
  const { t } = useTranslation();
  const interfaceLanguage = useLanguage();
  const initialRole = removeGenderMarker(params.role ?? "");
  const seniority = INTERVIEW_SENIORITIES.find((value) => value === params.seniority);
  const form = useFormik({
    initialValues: {
      role: initialRole,
      seniority: seniority ?? "mid",
      style: INTERVIEW_STYLES.find((value) => value === params.style) ?? "mixed",
      questionCount: parseQuestionCount(params.questionCount),
      language: SUPPORTED_LANGUAGES.find((value) => value === params.language) ?? interfaceLanguage,
      cvId: params.cvId || null,
      jobDescriptionId: params.jobDescriptionId || null,
    },
    initialTouched: { seniority: seniority !== undefined },
    validationSchema: object({
      role: string()
        .trim()
        .required(t("interviews.setup.roleRequired"))
        .max(MAX_ROLE_LENGTH, t("interviews.setup.roleTooLong", { limit: MAX_ROLE_LENGTH })),
    }),
    // `MeteredActionButton` validates the form and sends the request.
    onSubmit: () => {},
  });
  const { data: job } = useJobDescriptionQuery(form.values.jobDescriptionId);
  const jobTitle = removeGenderMarker(job?.title ?? "");
  const previousJobTitle = useRef("");
  const role = form.values.role.trim();

  const prefillFromJob = useEffectEvent((linkedJob: JobDescription) => {
    if (role === "" || role === previousJobTitle.current) {
      void form.setFieldValue("role", jobTitle);
    }
    if (linkedJob.seniority && !form.touched.seniority) {
      // Validating here would use the role from before the call above.
      void form.setFieldValue("seniority", linkedJob.seniority, false);
    }
    previousJobTitle.current = jobTitle;
  });

  useEffect(() => {
    if (job) prefillFromJob(job);
  }, [job]);

  return { form, hasTypedRole: !["", initialRole, jobTitle].includes(role) };
}
