import type { ApplicationValues } from "@/api/applications";
import type { CvSummary } from "@/api/cvs";
import { useFirstDefinedValue } from "@/hooks/useFirstDefinedValue";
import { useCoverLetterListQuery } from "@/queries/coverLetters";
import { useCvListQuery } from "@/queries/cvs";
import { useJobDescriptionQuery } from "@/queries/jobDescriptions";
import { formatIsoDate } from "@/utils/applications";

/** Query parameters that prefill the form. */
export type NewApplicationParams = Partial<
  Record<"title" | "company" | "jobUrl" | "cvId" | "coverLetterId" | "jobDescriptionId", string>
>;

/** Prefers a CV that was tailored to the job: `cvId` if it is one, or else the newest. */
function selectCvId(cvs: CvSummary[], { cvId, jobDescriptionId }: NewApplicationParams) {
  const tailoredCvs = cvs.filter((cv) => cv.jobDescriptionId === jobDescriptionId);
  const tailoredCv = tailoredCvs.find(({ id }) => id === cvId) ?? tailoredCvs[0];
  return tailoredCv?.id ?? cvId;
}

/** Completes `params` with the job's link, tailored CV and letter. Undefined while those load. */
export function usePrefilledValues(params: NewApplicationParams): ApplicationValues | undefined {
  const jobQuery = useJobDescriptionQuery(params.jobDescriptionId);
  const cvListQuery = useCvListQuery();
  const letterListQuery = useCoverLetterListQuery();
  const isLoading = jobQuery.isLoading || cvListQuery.isLoading || letterListQuery.isLoading;
  const letter = letterListQuery.data?.find(
    ({ jobDescriptionId }) => jobDescriptionId === params.jobDescriptionId,
  );
  const values: ApplicationValues = {
    title: params.title ?? "",
    company: params.company ?? "",
    jobUrl: params.jobUrl || jobQuery.data?.url || "",
    stage: "applied",
    appliedAt: formatIsoDate(new Date()),
    notes: "",
    cvId: selectCvId(cvListQuery.data ?? [], params) || null,
    coverLetterId: params.coverLetterId || letter?.id || null,
    jobDescriptionId: params.jobDescriptionId || null,
  };
  return useFirstDefinedValue(isLoading ? undefined : values);
}
