import type { Counter } from "@/api/billing";

/** The usage counters, in display order. */
export const COUNTERS: readonly Counter[] = [
  "atsScores",
  "optimizations",
  "tailoredCvs",
  "coverLetters",
  "interviews",
];
