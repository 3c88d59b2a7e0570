import type { CoverLetter } from "@/api/coverLetters";

export const LETTER_TONES: CoverLetter["tone"][] = ["formal", "friendly"];
export const LETTER_LENGTHS: CoverLetter["length"][] = ["short", "standard"];

export const MAX_LETTER_BODY_LENGTH = 20_000;
export const MAX_SENDER_LINE_LENGTH = 1000;
export const MAX_CONTACT_LINE_COUNT = 50;
