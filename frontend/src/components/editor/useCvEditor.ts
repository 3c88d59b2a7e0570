import { useState } from "react";

import type { CvSection } from "@/api/cvs";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { CvDraft } from "@/queries/cvDrafts";
import { deleteRow, findRow, getLastRowId, insertLinesAfter, setRowText } from "@/utils/cvEdits";

import { createLine, getNextLineKind, isRewritable, splitInput } from "./lines";

export type CvEditor = ReturnType<typeof useCvEditor>;

/** Holds the selection. The `handle` functions are stable, so that unchanged rows do not render. */
export function useCvEditor(draft: CvDraft, initialRowId: string | undefined) {
  const { sections } = draft.document;
  const [selection, setSelection] = useState({ rowId: initialRowId, shouldFocus: false });
  const [rewriteLineId, setRewriteLineId] = useState<string>();
  const selectedRow = findRow(sections, selection.rowId);

  function editSections(update: (sections: CvSection[]) => CvSection[]): void {
    draft.edit((content) => ({ sections: update(content.sections) }));
  }

  /** Focuses `rowId`, or ends editing. A line that the user leaves blank is removed. */
  function selectRow(rowId: string | undefined): void {
    const previousLine = selectedRow?.line;
    if (previousLine?.text.trim() === "") {
      editSections((current) => deleteRow(current, previousLine.id));
    }
    setSelection({ rowId, shouldFocus: true });
  }

  function addLineAfter(rowId: string): void {
    const row = findRow(sections, rowId);
    if (!row) return;
    const line = createLine(getNextLineKind(row));
    editSections((current) => insertLinesAfter(current, rowId, [line]));
    selectRow(line.id);
  }

  const handlePress = useStableCallback((rowId: string) => {
    const row = findRow(sections, rowId);
    if (!selectedRow && row?.line?.kind === "bullet" && isRewritable(row)) setRewriteLineId(rowId);
    else selectRow(rowId);
  });

  const handleChangeText = useStableCallback((rowId: string, input: string) => {
    const row = findRow(sections, rowId);
    if (!row) return;
    const { text, newLines } = splitInput(input, row);
    editSections((current) => insertLinesAfter(setRowText(current, rowId, text), rowId, newLines));
    const lastLine = newLines.at(-1);
    if (lastLine) setSelection({ rowId: lastLine.id, shouldFocus: true });
  });

  const handleEmptyBackspace = useStableCallback(() => {
    if (!selectedRow?.line) return;
    const { section, lineIndex } = selectedRow;
    selectRow((section.items[lineIndex - 1] ?? section).id);
  });

  const handleAppendLine = useStableCallback((sectionId: string) => {
    const section = findRow(sections, sectionId)?.section;
    if (section) addLineAfter(getLastRowId(section));
  });

  return {
    sections,
    selectedRow,
    selectedRowId: selectedRow && selection.rowId,
    shouldFocus: selection.shouldFocus,
    rewriteLine: findRow(sections, rewriteLineId)?.line,
    setRewriteLineId,
    editSections,
    selectRow,
    addLineAfter,
    handlePress,
    handleChangeText,
    handleEmptyBackspace,
    handleAppendLine,
  };
}
