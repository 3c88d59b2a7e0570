export const STAGES = [
  "applied",
  "screening",
  "interview",
  "offer",
  "rejected",
  "withdrawn",
] as const;

/** These limits mirror the server's, so that an edit made offline is not rejected later. */
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_JOB_URL_LENGTH = 2_000;

/** The delay before an edit is sent again doubles with each failure. */
export const MIN_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 60_000;
