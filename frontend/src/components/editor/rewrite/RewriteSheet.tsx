import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Cv } from "@/api/cvs";
import type { AtsFix } from "@/api/reports";
import { Sheet } from "@/components/ui";
import { useCreateRewriteMutation, useUnresolvedRewrite } from "@/queries/rewrites";

import type { CvEditor } from "../useCvEditor";
import { LinePreview } from "./LinePreview";
import { RewriteForm } from "./RewriteForm";
import { RewriteResult } from "./RewriteResult";

interface RewriteSheetProps {
  cv: Cv;
  editor: CvEditor;
  fixesByRowId: Map<string | null, AtsFix[]>;
}

export function RewriteSheet({ cv, editor, fixesByRowId }: RewriteSheetProps) {
  const { t } = useTranslation();
  const { rewriteLine: line, setRewriteLineId } = editor;
  // These outlive the sheet: closing it loses no input, and a repeated request keeps its id.
  const [lastPrompt, setLastPrompt] = useState("");
  const [figuresByRewriteId, setFiguresByRewriteId] = useState<Record<string, string[]>>({});
  const creation = useCreateRewriteMutation(cv.id);
  const rewrite = useUnresolvedRewrite(cv.id, line?.id);
  const closeSheet = () => setRewriteLineId(undefined);

  if (!line) return null;
  return (
    <Sheet isOpen onClose={closeSheet} title={t("editor.rewrite.title")}>
      {rewrite ? (
        <RewriteResult
          key={rewrite.id}
          rewrite={rewrite}
          line={line}
          language={cv.language}
          initialFigures={figuresByRewriteId[rewrite.id]}
          onChangeFigures={(figures) =>
            setFiguresByRewriteId({ ...figuresByRewriteId, [rewrite.id]: figures })
          }
          onClose={closeSheet}
        />
      ) : (
        <>
          <LinePreview
            text={line.text}
            language={cv.language}
            fixes={fixesByRowId.get(line.id) ?? []}
            onChangeText={(text) => editor.handleChangeText(line.id, text)}
            onEdit={() => {
              closeSheet();
              editor.selectRow(line.id);
            }}
          />
          <RewriteForm
            initialPrompt={lastPrompt}
            onChangePrompt={setLastPrompt}
            onSubmit={(prompt) => creation.mutateAsync({ line, prompt })}
            onClose={closeSheet}
          />
        </>
      )}
    </Sheet>
  );
}
