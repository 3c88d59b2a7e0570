import type { TFunction } from "i18next";

import type { CoverLetter } from "@/api/coverLetters";

export function getLetterTitle(letter: CoverLetter, t: TFunction): string {
  return letter.jobTitle || letter.company || t("letters.title");
}
