import type { Cv, CvSection } from "@/api/cvs";
import { getLanguageDirection, type TextDirection } from "@/utils/textDirection";

import { markHeadline, type PrintedLine, renderLine } from "./cvLine";
import { type PageSetup, renderPage } from "./page";
import { getTemplateCss, type TemplateId } from "./styles";
import { renderText } from "./text";

export type PrintableCv = Pick<Cv, "title" | "language" | "sections">;

/** Bounds a group, so that a long list of entry lines can still break between pages. */
const MAX_GROUP_LINE_COUNT = 4;

/** Groups entry lines with the line that follows them; any other line ends its group. */
function groupLines(lines: PrintedLine[]): PrintedLine[][] {
  const groups: PrintedLine[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group?.at(-1)?.kind === "entry" && group.length < MAX_GROUP_LINE_COUNT) {
      group.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups;
}

/**
 * WebKit ignores `break-after: avoid`, so the heading and each entry share an unbreakable `.group`
 * with the line that follows them.
 */
function renderSection(section: CvSection, isFirst: boolean, direction: TextDirection): string {
  const heading = section.heading.trim();
  const headingHtml = heading && `<h2>${renderText(heading, direction)}</h2>`;
  const groupsHtml = groupLines(markHeadline(section.items)).map((lines, index) => {
    const linesHtml = lines.map((line) => renderLine(line, direction)).join("");
    return `<div class="group">${index === 0 ? headingHtml : ""}${linesHtml}</div>`;
  });
  const tagName = isFirst && section.kind === "contact" && !heading ? "header" : "section";
  return `<${tagName}>${groupsHtml.join("\n")}</${tagName}>`;
}

function removeBlankContent(sections: CvSection[]): CvSection[] {
  return sections
    .map((section) => ({ ...section, items: section.items.filter((line) => line.text.trim()) }))
    .filter((section) => section.items.length > 0);
}

export function findCandidateName(cv: PrintableCv): string {
  const lines = cv.sections.flatMap((section) => section.items);
  return lines.find((line) => line.kind === "name")?.text.trim() ?? "";
}

export function renderCvHtml(cv: PrintableCv, templateId: TemplateId, setup: PageSetup): string {
  const direction = getLanguageDirection(cv.language);
  const bodyHtml = removeBlankContent(cv.sections)
    .map((section, index) => renderSection(section, index === 0, direction))
    .join("\n");
  const title = findCandidateName(cv) || cv.title;
  return renderPage(
    { title, language: cv.language, css: getTemplateCss(templateId), bodyHtml },
    setup,
  );
}
