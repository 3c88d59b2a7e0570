/**
 * Immutable edits of a CV's sections. A row is a line or a heading; a heading has the id of its
 * section. An edit of an unknown `rowId` changes nothing.
 */
import type { CvLine, CvSection } from "@/api/cvs";

export interface RowLocation {
  section: CvSection;
  sectionIndex: number;
  /** Undefined for a heading. */
  line: CvLine | undefined;
  /** -1 for a heading. */
  lineIndex: number;
}

export type MoveOffset = -1 | 1;

export function findRow(sections: CvSection[], rowId: string | undefined): RowLocation | undefined {
  for (const [sectionIndex, section] of sections.entries()) {
    const lineIndex = section.items.findIndex(({ id }) => id === rowId);
    if (section.id === rowId || lineIndex >= 0) {
      return { section, sectionIndex, line: section.items[lineIndex], lineIndex };
    }
  }
  return undefined;
}

function insertAt<Item>(items: Item[], index: number, newItems: Item[]): Item[] {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}

export function updateSection(
  sections: CvSection[],
  sectionId: string,
  changes: Partial<CvSection>,
): CvSection[] {
  return sections.map((section) =>
    section.id === sectionId ? { ...section, ...changes } : section,
  );
}

export function updateLine(
  sections: CvSection[],
  lineId: string,
  changes: Partial<CvLine>,
): CvSection[] {
  const section = findRow(sections, lineId)?.section;
  if (!section) return sections;
  const items = section.items.map((line) => (line.id === lineId ? { ...line, ...changes } : line));
  return updateSection(sections, section.id, { items });
}

export function setRowText(sections: CvSection[], rowId: string, text: string): CvSection[] {
  return findRow(sections, rowId)?.line
    ? updateLine(sections, rowId, { text })
    : updateSection(sections, rowId, { heading: text });
}

export function insertLinesAfter(
  sections: CvSection[],
  rowId: string,
  lines: CvLine[],
): CvSection[] {
  const row = findRow(sections, rowId);
  if (!row) return sections;
  const items = insertAt(row.section.items, row.lineIndex + 1, lines);
  return updateSection(sections, row.section.id, { items });
}

/** Returns the id of the section's last line or, if it has none, of its heading. */
export function getLastRowId(section: CvSection): string {
  return section.items.at(-1)?.id ?? section.id;
}

/** Deleting a heading deletes its section. */
export function deleteRow(sections: CvSection[], rowId: string): CvSection[] {
  const row = findRow(sections, rowId);
  if (!row?.line) return sections.filter(({ id }) => id !== rowId);
  const items = row.section.items.filter(({ id }) => id !== rowId);
  return updateSection(sections, row.section.id, { items });
}

/** Reverses the deletion of `deletedRow`, and keeps the edits made since. */
export function restoreRow(sections: CvSection[], deletedRow: RowLocation): CvSection[] {
  const { section, sectionIndex, line, lineIndex } = deletedRow;
  if (findRow(sections, (line ?? section).id)) return sections;
  if (!line) return insertAt(sections, sectionIndex, [section]);
  const items = findRow(sections, section.id)?.section.items ?? [];
  return updateSection(sections, section.id, { items: insertAt(items, lineIndex, [line]) });
}

export function canMoveRow(sections: CvSection[], row: RowLocation, offset: MoveOffset): boolean {
  const adjacentLine = row.line && row.section.items[row.lineIndex + offset];
  return (adjacentLine ?? sections[row.sectionIndex + offset]) !== undefined;
}

/** A heading moves with its section. A line at either end moves into the adjacent section. */
export function moveRow(sections: CvSection[], rowId: string, offset: MoveOffset): CvSection[] {
  const row = findRow(sections, rowId);
  if (!row || !canMoveRow(sections, row, offset)) return sections;
  const { section, sectionIndex, line, lineIndex } = row;
  const otherRows = deleteRow(sections, rowId);
  if (!line) return insertAt(otherRows, sectionIndex + offset, [section]);

  const adjacentSection = sections[sectionIndex + offset];
  if (section.items[lineIndex + offset] || !adjacentSection) {
    return restoreRow(otherRows, { ...row, lineIndex: lineIndex + offset });
  }
  const previousRowId = offset > 0 ? adjacentSection.id : getLastRowId(adjacentSection);
  return insertLinesAfter(otherRows, previousRowId, [line]);
}

/** Converts a line to the heading of a new section, which takes the lines below it. */
export function splitSection(sections: CvSection[], lineId: string): CvSection[] {
  const row = findRow(sections, lineId);
  if (!row?.line) return sections;
  const { section, sectionIndex, line, lineIndex } = row;
  return insertAt(
    updateSection(sections, section.id, { items: section.items.slice(0, lineIndex) }),
    sectionIndex + 1,
    [{ id: lineId, heading: line.text, kind: "other", items: section.items.slice(lineIndex + 1) }],
  );
}

/** Appends a section to the previous one, with its heading as a line. */
export function mergeSection(sections: CvSection[], sectionId: string): CvSection[] {
  const row = findRow(sections, sectionId);
  const previousSection = row && sections[row.sectionIndex - 1];
  if (!row || !previousSection) return sections;
  const { heading, items } = row.section;
  const headingLine: CvLine = { id: sectionId, text: heading, kind: "text" };
  const lines = heading ? [headingLine, ...items] : items;
  return insertLinesAfter(deleteRow(sections, sectionId), getLastRowId(previousSection), lines);
}
