import { useTranslation } from "react-i18next";

import type { CvLine, CvSection } from "@/api/cvs";
import type { AtsFix } from "@/api/reports";
import { List } from "@/components/ui";

import { isRewritable } from "../lines";
import type { CvEditor } from "../useCvEditor";
import { AddSectionButton } from "./AddSectionButton";
import { DocumentAdvice } from "./DocumentAdvice";
import { EditorRow } from "./EditorRow";
import { useScrollToIndex } from "./useScrollToIndex";

/** Covers a typical CV, so that opening it at a fix takes one scroll. */
const INITIAL_ROW_COUNT = 40;

type Row = CvSection | CvLine;

interface RowListProps {
  editor: CvEditor;
  language: string;
  fixesByRowId: Map<string | null, AtsFix[]>;
}

export function RowList({ editor, language, fixesByRowId }: RowListProps) {
  const { t } = useTranslation();
  const { selectedRow, selectedRowId } = editor;
  const rows = editor.sections.flatMap((section): Row[] => [section, ...section.items]);
  const scrollProps = useScrollToIndex<Row>(rows.findIndex(({ id }) => id === selectedRowId));
  const canRewrite = selectedRow !== undefined && isRewritable(selectedRow);

  function renderRow({ item: row }: { item: Row }) {
    const isSection = "items" in row;
    const isSelected = row.id === selectedRowId;
    return (
      <EditorRow
        rowId={row.id}
        kind={isSection ? "heading" : row.kind}
        text={isSection ? row.heading : row.text}
        placeholder={isSection ? t(`editor.sectionKinds.${row.kind}`) : t("editor.emptyLine")}
        language={language}
        fixes={fixesByRowId.get(row.id)}
        isSelected={isSelected}
        shouldFocus={isSelected && editor.shouldFocus}
        onPress={editor.handlePress}
        onChangeText={editor.handleChangeText}
        onEmptyBackspace={editor.handleEmptyBackspace}
        onAppendLine={editor.handleAppendLine}
        onRewrite={isSelected && canRewrite ? editor.setRewriteLineId : undefined}
      />
    );
  }

  return (
    <List
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      initialNumToRender={INITIAL_ROW_COUNT}
      // Clipping the focused input closes Android's keyboard.
      removeClippedSubviews={false}
      // Closing the keyboard on a drag would resize the list and scroll it back to the selection.
      keyboardDismissMode="none"
      contentContainerStyle={{ gap: 0, paddingTop: 0 }}
      ListHeaderComponent={<DocumentAdvice fixes={fixesByRowId.get(null) ?? []} />}
      ListFooterComponent={<AddSectionButton editor={editor} language={language} />}
      {...scrollProps}
    />
  );
}
