import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverLetter } from "@/api/coverLetters";
import { FactWarnings } from "@/components/editor/FactWarnings";
import { SaveProblemBanner } from "@/components/editor/SaveProblemBanner";
import { SaveStatus } from "@/components/editor/SaveStatus";
import { PdfActions } from "@/components/export/PdfActions";
import { Banner, Screen, TextField } from "@/components/ui";
import { MAX_LETTER_BODY_LENGTH } from "@/constants/letters";
import { type LetterContent, letterDraftSource } from "@/queries/coverLetters";
import { useDraft } from "@/queries/drafts";
import { hasPlaceholder } from "@/utils/placeholder";

import { LetterActions } from "./LetterActions";
import { LetterHeading } from "./LetterHeading";
import { LetterMenu } from "./LetterMenu";
import { LetterShortcuts } from "./LetterShortcuts";
import { SenderRow } from "./SenderRow";
import { useLetterPdf } from "./useLetterPdf";

function listLetterLines({ senderName, contactLines, body }: CoverLetter): string[] {
  return [senderName, ...contactLines, ...body.split("\n")].filter(Boolean);
}

export function LetterEditor({ savedLetter }: { savedLetter: CoverLetter }) {
  const { t } = useTranslation();
  const draft = useDraft(letterDraftSource, savedLetter);
  const letter = draft.document;
  const { previewHtml, pdfExport } = useLetterPdf(letter);
  const isUnfilled = hasPlaceholder(letter.body);
  const hasFigureWarning = letter.warnings.some(({ key }) => key === "number_removed");
  const isTooLong = letter.body.length > MAX_LETTER_BODY_LENGTH;

  function editLetter(changes: Partial<LetterContent>) {
    draft.edit((content) => ({ ...content, ...changes }));
  }

  const footer = (
    <>
      <PdfActions primaryAction="download" pdfExport={pdfExport} hasPlaceholder={isUnfilled} />
      <View className="items-center">
        <SaveStatus status={draft.status} />
      </View>
    </>
  );
  return (
    <Screen
      title={t("letters.title")}
      actions={<LetterMenu letter={letter} onDeleted={draft.discard} />}
      footer={footer}
    >
      <View className="gap-4">
        <LetterHeading letter={letter} />
        <SaveProblemBanner draft={draft} listLines={listLetterLines} />
        <LetterActions letter={letter} previewHtml={previewHtml} flushDraft={draft.flush} />
        <FactWarnings warnings={letter.warnings} />
        {isUnfilled && !hasFigureWarning && (
          <Banner tone="warning" message={t("letters.placeholderHint")} />
        )}
        <TextField
          multiline
          scrollEnabled={false}
          isLabelHidden
          label={t("letters.body")}
          language={letter.language}
          value={letter.body}
          onChangeText={(body) => editLetter({ body })}
          error={isTooLong ? t("ui.tooLong", { limit: MAX_LETTER_BODY_LENGTH }) : undefined}
          // The field grows with its text, and the screen scrolls.
          style={{ minHeight: 340, maxHeight: undefined }}
        />
        <SenderRow sender={letter} onChange={editLetter} />
      </View>
      <LetterShortcuts letter={letter} />
    </Screen>
  );
}
