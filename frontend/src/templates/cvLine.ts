import type { CvLine } from "@/api/cvs";
import type { TextDirection } from "@/utils/textDirection";

import { isPeriod } from "./period";
import { PART_SEPARATOR, renderText } from "./text";

/** The longest entry line, in Latin characters, that fits one row in every template. */
const MAX_ROW_WIDTH = 80;
const FULL_WIDTH_CHARACTER_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;
/** A short line with none of the characters that mark an address, phone number or URL. */
const HEADLINE_PATTERN = /^[^\p{N}@:.,،]{1,70}$/u;

export interface PrintedLine {
  /** `headline` is the job title under the name. */
  kind: CvLine["kind"] | "headline";
  text: string;
}

export function markHeadline(lines: PrintedLine[]): PrintedLine[] {
  return lines.map((line, index) => {
    const followsName = line.kind === "text" && lines[index - 1]?.kind === "name";
    return followsName && HEADLINE_PATTERN.test(line.text) ? { ...line, kind: "headline" } : line;
  });
}

function estimateWidth(text: string): number {
  return text.length + (text.match(FULL_WIDTH_CHARACTER_PATTERN)?.length ?? 0);
}

/** The title, which is bold, is the first part that is not a period. */
function renderEntryParts(parts: string[], direction: TextDirection): string {
  const titleIndex = parts.findIndex((part) => !isPeriod(part));
  return parts
    .map((part, index) => {
      const html = renderText(part, direction);
      return index === titleIndex ? `<b>${html}</b>` : `<span class="detail">${html}</span>`;
    })
    .join(PART_SEPARATOR);
}

/**
 * Aligns the last part, usually the dates, with the end of the row. An entry that starts with its
 * dates runs on as one paragraph. So does a longer entry, because a parser would read the dates
 * into the middle of a wrapped title.
 */
function renderEntry(text: string, direction: TextDirection): string {
  const parts = text.split(PART_SEPARATOR);
  if (parts.length === 1 || isPeriod(parts[0] ?? "") || estimateWidth(text) > MAX_ROW_WIDTH) {
    return `<p class="entry">${renderEntryParts(parts, direction)}</p>`;
  }
  const startHtml = renderEntryParts(parts.slice(0, -1), direction);
  const endHtml = renderText(parts.at(-1) ?? "", direction);
  return `<p class="entry row"><span>${startHtml}</span> <span>${endHtml}</span></p>`;
}

export function renderLine({ kind, text }: PrintedLine, direction: TextDirection): string {
  switch (kind) {
    case "name":
      return `<h1>${renderText(text, direction)}</h1>`;
    case "headline":
      return `<p class="headline">${renderText(text, direction)}</p>`;
    case "entry":
      return renderEntry(text, direction);
    case "bullet":
      return `<p class="bullet">${renderText(text, direction)}</p>`;
    case "text":
      return `<p>${renderText(text, direction)}</p>`;
  }
}
