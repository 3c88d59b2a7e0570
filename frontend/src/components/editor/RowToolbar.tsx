import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, useToast } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { announce } from "@/utils/announce";
import {
  canMoveRow,
  deleteRow,
  findRow,
  type MoveOffset,
  moveRow,
  restoreRow,
  type RowLocation,
} from "@/utils/cvEdits";

import { LineKindSheet, SectionKindSheet } from "./KindSheets";
import type { CvEditor } from "./useCvEditor";

/** The commands for the selected line or section. */
export function RowToolbar({ editor, row }: { editor: CvEditor; row: RowLocation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const kindSheet = useDisclosure();
  const { sections, editSections } = editor;
  const rowId = (row.line ?? row.section).id;
  const rowType = row.line ? "line" : "section";
  const KindSheet = row.line ? LineKindSheet : SectionKindSheet;

  function describePosition({ section, sectionIndex, line, lineIndex }: RowLocation): string {
    if (!line) {
      return t("editor.section.moved", { position: sectionIndex + 1, total: sections.length });
    }
    return t("editor.line.moved", {
      position: lineIndex + 1,
      total: section.items.length,
      section: section.heading || t(`editor.sectionKinds.${section.kind}`),
    });
  }

  function moveSelectedRow(offset: MoveOffset): void {
    editSections((current) => moveRow(current, rowId, offset));
    const movedRow = findRow(moveRow(sections, rowId, offset), rowId);
    if (movedRow) announce(describePosition(movedRow));
  }

  function deleteSelectedRow(): void {
    editSections((current) => deleteRow(current, rowId));
    editor.selectRow(undefined);
    showToast({
      tone: "info",
      message: t(`editor.${rowType}.deleted`),
      action: {
        label: t("common.undo"),
        onPress: () => editSections((current) => restoreRow(current, row)),
      },
    });
  }

  return (
    <View className="flex-row items-center justify-between rounded-row border border-border bg-sheet p-1.5">
      <IconButton icon="text" label={t(`editor.${rowType}.kind`)} onPress={kindSheet.open} />
      <IconButton
        icon="add"
        label={t(`editor.${rowType}.addLine`)}
        onPress={() => editor.addLineAfter(rowId)}
      />
      <IconButton
        icon="arrow-up"
        label={t(`editor.${rowType}.moveUp`)}
        isDisabled={!canMoveRow(sections, row, -1)}
        onPress={() => moveSelectedRow(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t(`editor.${rowType}.moveDown`)}
        isDisabled={!canMoveRow(sections, row, 1)}
        onPress={() => moveSelectedRow(1)}
      />
      <IconButton
        icon="trash-outline"
        label={t(`editor.${rowType}.delete`)}
        onPress={deleteSelectedRow}
      />
      <IconButton
        icon="checkmark"
        variant="accent"
        label={t("common.done")}
        onPress={() => editor.selectRow(undefined)}
      />
      {kindSheet.isOpen && <KindSheet editor={editor} row={row} onClose={kindSheet.close} />}
    </View>
  );
}
