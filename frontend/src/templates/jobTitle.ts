/** `(m/w/d)`, `(all genders)` or `H/F`, which German and French job posts add to a title. */
const GENDER_MARKER_PATTERN =
  /\s*\((?:[mwfhdx](?: ?[/|] ?[mwfhdx]){1,3}|all genders|gn)\)|(?: [-–])? [hf]\/[hf]\b/gi;

/** Returns the title of a post as an applicant writes or says it. */
export function removeGenderMarker(jobTitle: string): string {
  return jobTitle.replace(GENDER_MARKER_PATTERN, "");
}
