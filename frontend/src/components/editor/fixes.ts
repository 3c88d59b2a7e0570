import type { AtsFix } from "@/api/reports";
import { hasPlaceholder } from "@/utils/placeholder";

// Chinese and Japanese characters can adjoin a Latin word, so they do not continue it.
const WORD_CHARACTER_PATTERN = /(?![\u3040-\u9FFF])[\p{L}\p{M}]/u;
// Only the server tells any other quantity from a date or a version number.
const PERCENT_OR_AMOUNT_PATTERN = /\p{Nd}\s?[%％٪\p{Sc}]|\p{Sc}\p{Nd}/u;

/** Returns `text` with the replacement of `fix` applied, or null if there is nothing to replace. */
export function applyReplacement(text: string, { replacement, message }: AtsFix): string | null {
  if (!replacement || !text.includes(replacement.original)) return null;
  const { original, corrected } = replacement;
  const { word } = message.params;
  if (typeof word !== "string") return text === original ? corrected : null;

  // After a correction, the misspelling can remain inside a correct word: "develope" in "developer".
  const wordEnd = text.indexOf(original) + original.length;
  const adjacentCharacters = text.charAt(wordEnd - word.length - 1) + text.charAt(wordEnd);
  if (WORD_CHARACTER_PATTERN.test(adjacentCharacters)) return null;
  return text.replace(original, () => corrected);
}

/** A figure usually goes at the end of its line, which leaves the quoted words unchanged. */
function hasRequestedFigure({ message }: AtsFix, text: string): boolean {
  switch (message.key) {
    case "no_result":
      return PERCENT_OR_AMOUNT_PATTERN.test(text);
    case "unfilled_placeholder":
      return !hasPlaceholder(text);
    default:
      return false;
  }
}

function isFixOpen(fix: AtsFix, text: string): boolean {
  if (fix.replacement) return applyReplacement(text, fix) !== null;
  if (hasRequestedFigure(fix, text)) return false;
  const { excerpt, date, word } = fix.message.params;
  const quotation = String(excerpt ?? date ?? word ?? "").replace(/…$/, "");
  return removeWhitespace(text).includes(removeWhitespace(quotation));
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "");
}

/** Omits each fix whose quoted words have left `text`, or whose figure has been added to it. */
export function selectOpenFixes(fixes: readonly AtsFix[], text: string): AtsFix[] {
  return fixes.filter((fix) => isFixOpen(fix, text));
}

export function groupFixesByRowId(fixes: readonly AtsFix[]): Map<string | null, AtsFix[]> {
  const fixesByRowId = new Map<string | null, AtsFix[]>();
  for (const fix of fixes) {
    fixesByRowId.set(fix.lineId, [...(fixesByRowId.get(fix.lineId) ?? []), fix]);
  }
  return fixesByRowId;
}
