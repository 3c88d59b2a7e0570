import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Cv, CvLine } from "@/api/cvs";
import type { AtsFix } from "@/api/reports";
import { Sheet } from "@/components/ui";
import { useUnresolvedRewrite } from "@/queries/rewrites";

import type { CvEditor } from "../useCvEditor";
import { LinePreview } from "./LinePreview";
import { RewriteForm } from "./RewriteForm";
import { RewriteResult } from "./RewriteResult";

interface RewriteSheetProps {
  cv: Cv;
  editor: CvEditor;
  fixesByRowId: Map<string | null, AtsFix[]>;
}

interface RewriteContentProps extends RewriteSheetProps {
  line: CvLine;
  initialPrompt: string;
  onChangePrompt(prompt: string): void;
  onClose(): void;
}

function RewriteContent({ cv, editor, fixesByRowId, line, ...formProps }: RewriteContentProps) {
  const { onClose } = formProps;
  const rewrite = useUnresolvedRewrite({ cvId: cv.id, lineId: line.id });
  if (rewrite) {
    return <RewriteResult rewrite={rewrite} line={line} language={cv.language} onClose={onClose} />;
  }
  return (
    <>
      <LinePreview
        text={line.text}
        language={cv.language}
        fixes={fixesByRowId.get(line.id) ?? []}
        onChangeText={(text) => editor.handleChangeText(line.id, text)}
        onEdit={() => {
          onClose();
          editor.selectRow(line.id);
        }}
      />
      <RewriteForm cvId={cv.id} lineId={line.id} {...formProps} />
    </>
  );
}

export function RewriteSheet(props: RewriteSheetProps) {
  const { t } = useTranslation();
  // Held outside the sheet, so that closing it loses no typed text.
  const [lastPrompt, setLastPrompt] = useState("");
  const { rewriteLine, setRewriteLineId } = props.editor;
  const closeSheet = () => setRewriteLineId(undefined);
  if (!rewriteLine) return null;
  return (
    <Sheet isOpen onClose={closeSheet} title={t("editor.rewrite.title")}>
      <RewriteContent
        {...props}
        line={rewriteLine}
        initialPrompt={lastPrompt}
        onChangePrompt={setLastPrompt}
        onClose={closeSheet}
      />
    </Sheet>
  );
}
