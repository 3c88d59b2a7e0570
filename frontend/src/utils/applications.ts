import { lightFormat } from "date-fns/lightFormat";

import type { Application, ApplicationValues } from "@/api/applications";
import type { CvSummary } from "@/api/cvs";
import { shortenJobUrl } from "@/utils/jobUrl";

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function formatIsoDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Dates an initial Applied stage by `appliedAt`, which can precede the application's creation. */
export function getDatedHistory({
  stageHistory,
  appliedAt,
}: Application): Application["stageHistory"] {
  return stageHistory.map((change, index) =>
    index === 0 && change.stage === "applied" ? { ...change, changedAt: appliedAt } : change,
  );
}

/** Returns when `application` entered its current stage, as a date or a timestamp. */
export function getStageDate(application: Application): string {
  return getDatedHistory(application).at(-1)?.changedAt ?? application.stageChangedAt;
}

function normalizeText(text: string): string {
  return text.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();
}

function isSameText(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second);
}

/** An equal link is not sufficient, because one careers page can list several jobs. */
function isSameJob(first: ApplicationValues, second: ApplicationValues): boolean {
  const hasBothUrls = first.jobUrl !== "" && second.jobUrl !== "";
  if (hasBothUrls && !isSameText(shortenJobUrl(first.jobUrl), shortenJobUrl(second.jobUrl)))
    return false;
  if (first.jobDescriptionId !== null && first.jobDescriptionId === second.jobDescriptionId)
    return true;
  return (
    isSameText(first.title, second.title) &&
    (hasBothUrls || isSameText(first.company, second.company))
  );
}

export function findDuplicate(
  applications: Application[],
  values: ApplicationValues,
): Application | undefined {
  return applications.find((application) => isSameJob(application, values));
}

/**
 * Returns the changes that add the notes and links in `values` to `existing`. The only value that
 * they replace is a CV, by one of its own tailored versions.
 */
export function mergeDuplicate(existing: Application, values: ApplicationValues, cvs: CvSummary[]) {
  const isVersion = cvs.some((cv) => cv.id === values.cvId && cv.parentCvId === existing.cvId);
  const newNotes = existing.notes.includes(values.notes.trim()) ? "" : values.notes;
  return {
    notes: [existing.notes, newNotes].filter(Boolean).join("\n\n"),
    jobUrl: existing.jobUrl || values.jobUrl,
    cvId: isVersion ? values.cvId : (existing.cvId ?? values.cvId),
    coverLetterId: existing.coverLetterId ?? values.coverLetterId,
    jobDescriptionId: existing.jobDescriptionId ?? values.jobDescriptionId,
  };
}
