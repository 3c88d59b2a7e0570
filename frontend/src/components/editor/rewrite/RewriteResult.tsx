import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { CvLine } from "@/api/cvs";
import type { Rewrite } from "@/api/rewrites";
import { Banner, Button, useToast } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useAcceptRewriteMutation, useDiscardRewriteMutation } from "@/queries/rewrites";

import { FactWarnings } from "../FactWarnings";
import { TextComparison } from "../TextComparison";
import { FigureFields } from "./FigureFields";
import { countPlaceholders, fillPlaceholders } from "./figures";

/** The window width that two columns need at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

interface RewriteResultProps {
  rewrite: Rewrite;
  line: CvLine;
  language: string;
  initialFigures?: string[];
  onChangeFigures(figures: string[]): void;
  onClose(): void;
}

export function RewriteResult({
  rewrite,
  line,
  language,
  initialFigures,
  onChangeFigures,
  onClose,
}: RewriteResultProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const acceptance = useAcceptRewriteMutation(rewrite);
  const discard = useDiscardRewriteMutation(rewrite);
  const [figures, setFigures] = useState(
    () => initialFigures ?? Array<string>(countPlaceholders(rewrite.suggestion)).fill(""),
  );
  const text = fillPlaceholders(rewrite.suggestion, figures);
  const hasLineChanged = line.text !== rewrite.original && line.text !== text;
  const error = hasLineChanged ? { code: "line_changed" } : acceptance.error;
  useAnnouncement(t("editor.rewrite.ready"));

  function changeFigures(newFigures: string[]): void {
    setFigures(newFigures);
    onChangeFigures(newFigures);
  }

  function acceptSuggestion(): void {
    acceptance.mutate(text, {
      onSuccess() {
        onClose();
        showToast({ message: t("editor.rewrite.accepted") });
      },
    });
  }

  function discardSuggestion(): void {
    onClose();
    discard.mutate();
  }

  return (
    <>
      <TextComparison
        oldText={rewrite.original}
        newText={text}
        newLabel={t("editor.rewrite.suggestion")}
        language={language}
        isSideBySide={width >= MIN_SIDE_BY_SIDE_WIDTH * fontScale}
      />
      {!hasLineChanged && (
        <>
          <FactWarnings warnings={rewrite.warnings} />
          <FigureFields figures={figures} onChange={changeFigures} />
        </>
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          variant="secondary"
          label={t("common.discard")}
          isDisabled={acceptance.isPending}
          onPress={discardSuggestion}
          className="grow"
        />
        <Button
          icon="checkmark"
          label={t("editor.rewrite.accept")}
          isDisabled={hasLineChanged}
          isLoading={acceptance.isPending}
          onPress={acceptSuggestion}
          className="grow"
        />
      </View>
    </>
  );
}
