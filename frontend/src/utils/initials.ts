const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
/** Most Japanese and Korean company names start with their legal form. */
const LEGAL_FORM_PATTERN = /^(?:株式会社|有限会社|合同会社|주식회사|\(주\))/;

function hasLetterCase(text: string): boolean {
  return text.toUpperCase() !== text.toLowerCase();
}

/** Returns two initials, or one in a script without case, where two would read as a word. */
export function getInitials(company: string): string {
  const words = company.replace(LEGAL_FORM_PATTERN, "").match(WORD_PATTERN) ?? [];
  const [first = "", second = ""] = words.map((word) => [...word][0]);
  return (hasLetterCase(first) && hasLetterCase(second) ? first + second : first).toUpperCase();
}
