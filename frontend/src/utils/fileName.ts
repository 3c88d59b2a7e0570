/** 60 code points take at most 240 bytes in UTF-8; file systems allow 255 with the extension. */
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = "Hirelight";
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}&'()+,._-]+/gu;
const EDGE_PUNCTUATION_PATTERN = /^[ ,.-]+|[ ,.-]+$/g;

function sanitizeText(text: string): string {
  return text.replace(UNSAFE_CHARACTERS_PATTERN, " ").replace(EDGE_PUNCTUATION_PATTERN, "");
}

/** Joins `parts` into a name that is valid in a file URI and on phone and desktop file systems. */
export function createFileName(parts: string[], extension: string): string {
  const fullName = parts.map(sanitizeText).filter(Boolean).join(" - ");
  const baseName = sanitizeText([...fullName].slice(0, MAX_BASE_NAME_LENGTH).join(""));
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
