import { diffArrays } from "diff";

export interface TextSegment {
  text: string;
  isChanged: boolean;
}

// Chinese and Japanese have no spaces and Hermes has no Intl.Segmenter, so each of their
// characters is a token. Any other token is a word or one symbol, with its trailing whitespace.
const TOKEN_PATTERN = /(?:(?:(?![\u3040-\u9FFF])[\p{L}\p{M}\p{N}])+|\S)\s*/gu;

function appendSegment(segments: TextSegment[], tokens: string[], isChanged: boolean): void {
  const text = tokens.join("");
  const words = text.trimEnd();
  segments.push({ text: words, isChanged }, { text: text.slice(words.length), isChanged: false });
}

/** Splits both texts into segments, and marks those that the other text lacks. */
export function compareWords(
  oldText: string,
  newText: string,
): { oldSegments: TextSegment[]; newSegments: TextSegment[] } {
  const oldTokens: string[] = oldText.match(TOKEN_PATTERN) ?? [];
  const newTokens: string[] = newText.match(TOKEN_PATTERN) ?? [];
  const changes = diffArrays(
    oldTokens.map((token) => token.trimEnd()),
    newTokens.map((token) => token.trimEnd()),
  );

  const oldSegments: TextSegment[] = [];
  const newSegments: TextSegment[] = [];
  for (const { added, removed, count } of changes) {
    if (!added) appendSegment(oldSegments, oldTokens.splice(0, count), removed);
    if (!removed) appendSegment(newSegments, newTokens.splice(0, count), added);
  }
  return { oldSegments, newSegments };
}
