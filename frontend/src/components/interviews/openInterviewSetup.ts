import { router } from "expo-router";

import type { InterviewSummary } from "@/api/interviews";

/** Opens the setup screen with the choices of an earlier interview. */
export function openInterviewSetup(interview: InterviewSummary): void {
  const { role, seniority, style, questionCount, language, cvId, jobDescriptionId } = interview;
  router.push({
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
  });
}
