export type TextDirection = "ltr" | "rtl";

const RTL_LANGUAGES = new Set(["ar", "fa", "he", "ur"]);
const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function getLanguageDirection(language: string): TextDirection {
  return RTL_LANGUAGES.has(language) ? "rtl" : "ltr";
}

/** Returns the direction of `language` or, when that is unknown, of the first letter in `text`. */
export function getTextDirection(text: string, language?: string): TextDirection {
  if (language) return getLanguageDirection(language);
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? "";
  return RTL_LETTER_PATTERN.test(firstLetter) ? "rtl" : "ltr";
}

/** Adds Unicode isolates, so that `text` keeps its order inside a sentence of the other direction. */
export function isolateText(text: string, sentenceDirection: TextDirection): string {
  return getTextDirection(text) === sentenceDirection ? text : `\u2068${text}\u2069`;
}
