import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Cv } from "@/api/cvs";
import { hasErrorCode } from "@/api/errors";
import { LoadingState, QueryView, Screen } from "@/components/ui";
import { useCvDraft } from "@/queries/cvDrafts";
import { useCvQuery } from "@/queries/cvs";
import { useCvReportQuery } from "@/queries/reports";

import { RowList } from "./document/RowList";
import { groupFixesByRowId } from "./fixes";
import { listRowTexts } from "./lines";
import { RewriteSheet } from "./rewrite/RewriteSheet";
import { RowToolbar } from "./RowToolbar";
import { SaveProblemBanner } from "./SaveProblemBanner";
import { SaveStatus } from "./SaveStatus";
import { ScoreFooter } from "./ScoreFooter";
import { useCvEditor } from "./useCvEditor";

function LoadedEditorScreen({ cv, initialRowId }: { cv: Cv; initialRowId?: string }) {
  const { t } = useTranslation();
  const draft = useCvDraft(cv);
  const editor = useCvEditor(draft, initialRowId);
  const report = useCvReportQuery(cv.id).data;
  const fixes = report?.fixes;
  const fixesByRowId = useMemo(() => groupFixesByRowId(fixes ?? []), [fixes]);

  return (
    <Screen
      title={t("report.actions.edit")}
      isScrollable={false}
      actions={<SaveStatus status={draft.status} />}
      footer={
        editor.selectedRow ? (
          <RowToolbar editor={editor} row={editor.selectedRow} />
        ) : (
          report && <ScoreFooter draft={draft} report={report} />
        )
      }
    >
      <SaveProblemBanner draft={draft} listLines={listRowTexts} className="px-gutter py-2" />
      {draft.isRestored ? (
        <RowList editor={editor} language={cv.language} fixesByRowId={fixesByRowId} />
      ) : (
        <LoadingState />
      )}
      <RewriteSheet cv={cv} editor={editor} fixesByRowId={fixesByRowId} />
    </Screen>
  );
}

export function EditorScreen({ cvId, initialRowId }: { cvId: string; initialRowId?: string }) {
  const { t } = useTranslation();
  const cvQuery = useCvQuery(cvId);
  if (cvQuery.data && !hasErrorCode(cvQuery.error, "not_found")) {
    return <LoadedEditorScreen cv={cvQuery.data} initialRowId={initialRowId} />;
  }
  return (
    <Screen title={t("report.actions.edit")}>
      <QueryView query={cvQuery}>{() => null}</QueryView>
    </Screen>
  );
}
