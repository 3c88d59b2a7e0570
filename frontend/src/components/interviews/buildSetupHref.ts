import type { Href } from "expo-router";

import type { InterviewSummary } from "@/api/interviews";

/** Links to the setup screen, prefilled with the choices of an earlier interview. */
export function buildSetupHref(interview: InterviewSummary): Href {
  const { role, seniority, style, questionCount, language, cvId, jobDescriptionId } = interview;
  return {
    pathname: "/interview/new",
    params: {
      role,
      seniority,
      style,
      questionCount,
      language,
      cvId: cvId ?? undefined,
      jobDescriptionId: jobDescriptionId ?? undefined,
    },
  };
}
