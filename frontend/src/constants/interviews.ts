export const INTERVIEW_SENIORITIES = ["entry", "mid", "senior", "lead"] as const;
export const INTERVIEW_STYLES = ["behavioural", "technical", "mixed"] as const;
export const INTERVIEW_DIMENSIONS = ["confidence", "relevance", "clarity", "delivery"] as const;

export const MIN_QUESTION_COUNT = 3;
export const DEFAULT_QUESTION_COUNT = 5;
export const MAX_QUESTION_COUNT = 10;
export const MAX_ROLE_LENGTH = 200;

export const MIN_ANSWER_SECONDS = 1;
export const MAX_ANSWER_SECONDS = 180;
export const MAX_TRANSCRIPT_LENGTH = 8_000;
