import type { CoverLetter } from "@/api/coverLetters";
import { getLanguageDirection, type TextDirection } from "@/utils/textDirection";

import { markHeadline, type PrintedLine, renderLine } from "./cvLine";
import { formatLetterSubject } from "./letterSubject";
import { type PageSetup, renderPage } from "./page";
import { getTemplateCss, type TemplateId } from "./styles";
import { renderText } from "./text";

interface PrintableLetter extends Pick<
  CoverLetter,
  "language" | "senderName" | "contactLines" | "company" | "jobTitle" | "body"
> {
  /** Formatted in the letter's language. */
  date: string;
}

const LETTER_CSS = `
  main { margin-top: 26pt; font-size: 1.05rem; line-height: calc(1.45 * var(--leading-scale)); }
  main p { margin-top: 10pt; break-inside: avoid; }
  .date { color: var(--muted); text-align: end; }
  .subject { margin: 18pt 0 14pt; color: var(--accent); font-size: 1.2rem; font-weight: 700; }
`;

function renderParagraph(text: string, direction: TextDirection, className = "text"): string {
  if (!text.trim()) return "";
  const linesHtml = text
    .trim()
    .split("\n")
    .map((line) => renderText(line, direction));
  return `<p class="${className}">${linesHtml.join("<br>")}</p>`;
}

function renderSender(letter: PrintableLetter, direction: TextDirection): string {
  const lines: PrintedLine[] = [letter.senderName, ...letter.contactLines].map((text, index) => ({
    kind: index === 0 ? "name" : "text",
    text,
  }));
  const senderHtml = markHeadline(lines.filter((line) => line.text.trim()))
    .map((line) => renderLine(line, direction))
    .join("");
  return senderHtml && `<header>${senderHtml}</header>`;
}

/** Uses the letterhead and fonts of the CV template `templateId`, so that the two match. */
export function renderLetterHtml(
  letter: PrintableLetter,
  templateId: TemplateId,
  setup: PageSetup,
): string {
  const direction = getLanguageDirection(letter.language);
  const subject = formatLetterSubject(letter.jobTitle, letter.language);
  const mainHtml = [
    renderParagraph(letter.date, direction, "date"),
    renderParagraph(letter.company, direction),
    renderParagraph(subject, direction, "subject"),
    ...letter.body.split(/\n\s*\n/).map((paragraph) => renderParagraph(paragraph, direction)),
  ].join("\n");
  return renderPage(
    {
      title: subject || letter.senderName,
      language: letter.language,
      css: getTemplateCss(templateId) + LETTER_CSS,
      bodyHtml: `${renderSender(letter, direction)}<main>${mainHtml}</main>`,
    },
    setup,
  );
}
