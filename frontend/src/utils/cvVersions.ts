import type { CvSummary } from "@/api/cvs";

/** The parent of every version is a base CV, so versions never nest. */
export function findVersions(cvs: readonly CvSummary[], baseCvId: string): CvSummary[] {
  return cvs.filter((cv) => cv.parentCvId === baseCvId);
}

/** Returns each base CV followed by its versions, and otherwise keeps the order of `cvs`. */
export function groupByBaseCv(cvs: readonly CvSummary[]): CvSummary[] {
  return cvs
    .filter((cv) => cv.parentCvId === null)
    .flatMap((baseCv) => [baseCv, ...findVersions(cvs, baseCv.id)]);
}
