import { getTextDirection, type TextDirection } from "@/utils/textDirection";

/** Separates the parts of one line, such as a job title and its dates. */
export const PART_SEPARATOR = " | ";

const HTML_ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
};

/** Tokens that right-to-left text would reorder: `+971 50 123 4567`, `C++`, `.NET`. */
const LTR_TOKEN_PATTERN =
  /((?:\(?\+?\d+\)?[ -]){2,}\d+|\+\d[\d -]*\d|[A-Za-z]+[+#]+|\B\.[A-Za-z]+)/;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

function renderLtrText(text: string): string {
  return `<bdi dir="ltr">${escapeHtml(text)}</bdi>`;
}

function hasOnlyLtrWords(text: string): boolean {
  return text.match(/\p{L}+/gu)?.every((word) => getTextDirection(word) === "ltr") ?? false;
}

function renderRtlPart(text: string): string {
  if (hasOnlyLtrWords(text)) return renderLtrText(text);
  // `split` returns the captured tokens at odd indexes.
  return text
    .split(LTR_TOKEN_PATTERN)
    .map((segment, index) => (index % 2 === 1 ? renderLtrText(segment) : escapeHtml(segment)))
    .join("");
}

/** Returns the HTML for one line of user text in a document of the given `direction`. */
export function renderText(text: string, direction: TextDirection): string {
  if (direction === "ltr") return escapeHtml(text);
  return text.split(PART_SEPARATOR).map(renderRtlPart).join(PART_SEPARATOR);
}
