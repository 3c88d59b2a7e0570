import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/ui";
import { usePaperSize } from "@/queries/exportSettings";
import type { PaperSize } from "@/templates/paper";

const LISTED_SIZES: PaperSize[] = ["a4", "letter"];

interface PaperSizeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PaperSizeSheet(sheetProps: PaperSizeSheetProps) {
  const { t } = useTranslation();
  const { paperSize, setPaperSize } = usePaperSize();
  const options = LISTED_SIZES.map((value) => ({
    value,
    label: t(`export.paperSizes.${value}`),
    description: t(`export.paperSizeHints.${value}`),
  }));
  return (
    <OptionSheet
      title={t("export.paperSize")}
      options={options}
      value={paperSize}
      onChange={setPaperSize}
      {...sheetProps}
    />
  );
}
