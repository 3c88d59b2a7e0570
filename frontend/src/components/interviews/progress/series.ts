import { INTERVIEW_DIMENSIONS } from "@/constants/interviews";

export const ALL_SERIES = ["overall", ...INTERVIEW_DIMENSIONS] as const;

export type Series = (typeof ALL_SERIES)[number];

const MAX_SCORE = 100;
const TICK_STEP = 20;
const MAX_FIRST_TICK = 60;

/** Returns the ticks of the score axis in ascending order, from below every score up to 100. */
export function calculateScoreTicks(scores: number[]): number[] {
  const firstTick = Math.floor(Math.min(MAX_FIRST_TICK, ...scores) / TICK_STEP) * TICK_STEP;
  const tickCount = (MAX_SCORE - firstTick) / TICK_STEP + 1;
  return Array.from({ length: tickCount }, (_, index) => firstTick + index * TICK_STEP);
}
