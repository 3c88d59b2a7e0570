import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Cv } from "@/api/cvs";
import { LoadingState, QueryStateScreen, Screen } from "@/components/ui";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useCvDraft } from "@/queries/cvDrafts";
import { useCvQuery } from "@/queries/cvs";
import { useCvReportQuery } from "@/queries/reports";
import { getExistingData } from "@/utils/queryData";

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
  // On a small phone, the banner and the keyboard together would hide the selected row.
  const isBannerHidden = useIsShortWindow() && editor.selectedRow !== undefined;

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
      {!isBannerHidden && (
        <SaveProblemBanner draft={draft} listLines={listRowTexts} className="px-gutter py-2" />
      )}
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
  const cv = getExistingData(cvQuery);
  if (cv) return <LoadedEditorScreen cv={cv} initialRowId={initialRowId} />;
  return <QueryStateScreen title={t("report.actions.edit")} query={cvQuery} />;
}
