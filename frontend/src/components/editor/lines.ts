import { randomUUID } from "expo-crypto";

import type { Cv, CvLine } from "@/api/cvs";
import { MAX_REWRITABLE_LINE_LENGTH } from "@/constants/editor";
import type { RowLocation } from "@/utils/cvEdits";

const LINE_BREAK_PATTERN = /\s*[\r\n\u2028\u2029]\s*/;
const BULLET_GLYPH_PATTERN = /^(?:[•●▪◦]\s*|[-*–]\s+)/;

export function createLine(kind: CvLine["kind"], text = ""): CvLine {
  return { id: randomUUID(), kind, text };
}

export function listRowTexts({ sections }: Cv): string[] {
  return sections.flatMap(({ heading, items }) => [heading, ...items.map(({ text }) => text)]);
}

/** Returns the kind of line that usually follows `row`. */
export function getNextLineKind({ section, line }: RowLocation): CvLine["kind"] {
  if (line) return line.kind === "entry" || line.kind === "bullet" ? "bullet" : "text";
  const hasEntries = ["experience", "education", "projects", "volunteering"].includes(section.kind);
  return hasEntries ? "entry" : "text";
}

/** Splits typed or pasted `input` into the new text of `row` and the lines to add below it. */
export function splitInput(input: string, row: RowLocation): { text: string; newLines: CvLine[] } {
  const [text = "", ...otherTexts] = input.split(LINE_BREAK_PATTERN);
  const newLines = otherTexts.map((lineText) =>
    BULLET_GLYPH_PATTERN.test(lineText)
      ? createLine("bullet", lineText.replace(BULLET_GLYPH_PATTERN, ""))
      : createLine(getNextLineKind(row), lineText),
  );
  const isBullet = row.line?.kind === "bullet";
  return { text: isBullet ? text.replace(BULLET_GLYPH_PATTERN, "") : text, newLines };
}

/** Mirrors the server's rule, which keeps contact details, employers and dates from the AI. */
export function isRewritable({ section, line }: RowLocation): boolean {
  return (
    (line?.kind === "bullet" || line?.kind === "text") &&
    line.text.trim() !== "" &&
    line.text.length <= MAX_REWRITABLE_LINE_LENGTH &&
    section.kind !== "contact" &&
    section.kind !== "references"
  );
}
