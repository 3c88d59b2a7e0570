import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, useConfirm } from "@/components/ui";
import type { FileExport } from "@/services/fileExport";

import { useFileExport } from "./useFileExport";

interface PdfActionsProps {
  pdfExport: FileExport;
  hasPlaceholder: boolean;
  primaryAction: "share" | "download";
}

export function PdfActions({ pdfExport, hasPlaceholder, primaryAction }: PdfActionsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveFile, shareFile, isSaving, isSharing } = useFileExport();
  const isBusy = isSaving || isSharing;

  async function exportPdf(deliverFile: (fileExport: FileExport) => void) {
    const isConfirmed =
      !hasPlaceholder ||
      (await confirm({
        title: t("export.placeholder.title"),
        message: t("export.placeholder.confirmMessage"),
        confirmLabel: t("export.placeholder.confirm"),
      }));
    if (isConfirmed) deliverFile(pdfExport);
  }

  const share = {
    icon: "share-outline",
    label: t("export.share"),
    onPress: () => exportPdf(shareFile),
  } as const;
  const download = {
    icon: "download-outline",
    label: t("export.download"),
    onPress: () => exportPdf(saveFile),
  } as const;
  const [primary, secondary] = primaryAction === "share" ? [share, download] : [download, share];
  return (
    <View className="flex-row items-center gap-row">
      <Button {...primary} isLoading={isBusy} className="flex-1" />
      <IconButton {...secondary} variant="filled" isDisabled={isBusy} />
    </View>
  );
}
