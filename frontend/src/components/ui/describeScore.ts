import type { TFunction } from "i18next";

import type { Grade } from "@/constants/theme";

export const MAX_SCORE = 100;

/** Returns the text that a screen reader speaks for a score. */
export function describeScore(t: TFunction, score: number, grade?: Grade): string {
  return grade ? t("ui.scoreWithGrade", { score, grade }) : t("ui.score", { score });
}
