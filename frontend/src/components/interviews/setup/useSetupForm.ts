import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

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

export function useSetupForm(params: SetupParams) {
  const { t } = useTranslation();
  const interfaceLanguage = useLanguage();
  return useFormik({
    initialValues: {
      role: params.role ?? "",
      seniority: INTERVIEW_SENIORITIES.find((value) => value === params.seniority) ?? "mid",
      style: INTERVIEW_STYLES.find((value) => value === params.style) ?? "mixed",
      questionCount: parseQuestionCount(params.questionCount),
      language: SUPPORTED_LANGUAGES.find((value) => value === params.language) ?? interfaceLanguage,
      cvId: params.cvId || null,
      jobDescriptionId: params.jobDescriptionId || null,
    },
    validationSchema: object({
      role: string()
        .trim()
        .required(t("interviews.setup.roleRequired"))
        .max(MAX_ROLE_LENGTH, t("interviews.setup.roleTooLong", { limit: MAX_ROLE_LENGTH })),
    }),
    // `MeteredActionButton` validates the form and sends the request.
    onSubmit: () => {},
  });
}
