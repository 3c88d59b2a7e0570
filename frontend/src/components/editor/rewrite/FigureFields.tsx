import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui";

const MAX_FIGURE_LENGTH = 30;

interface FigureFieldsProps {
  figures: string[];
  onChange(figures: string[]): void;
}

/** One field for each placeholder of a suggestion. */
export function FigureFields({ figures, onChange }: FigureFieldsProps) {
  const { t } = useTranslation();

  function setFigure(index: number, figure: string): void {
    onChange(figures.map((other, otherIndex) => (otherIndex === index ? figure : other)));
  }

  return figures.map((figure, index) => (
    <TextField
      key={index}
      label={
        figures.length === 1
          ? t("editor.rewrite.figure")
          : t("editor.rewrite.numberedFigure", { position: index + 1 })
      }
      hint={index === figures.length - 1 ? t("editor.rewrite.figureHint") : undefined}
      icon="create-outline"
      keyboardType="numbers-and-punctuation"
      maxLength={MAX_FIGURE_LENGTH}
      value={figure}
      onChangeText={(value) => setFigure(index, value)}
    />
  ));
}
