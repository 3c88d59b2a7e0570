import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useFileExport } from "@/components/export/useFileExport";
import { ActionSheet, ListRow } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useDataExport } from "@/queries/privacy";

export function DataExportRow() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { saveFile, shareFile, isSaving, isSharing } = useFileExport();
  const dataExport = useDataExport([t("common.appName"), t("account.download.fileName")]);
  const isPreparing = isSaving || isSharing;

  useAnnouncement(isPreparing ? t("account.download.preparing") : null);

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t("account.download.title")}
        subtitle={isPreparing ? t("account.download.preparing") : t("account.download.description")}
        trailing={isPreparing && <ActivityIndicator aria-hidden color={colors.accent.text} />}
        onPress={isPreparing ? undefined : sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("account.download.title")}
        actions={[
          {
            label: t("account.download.save"),
            icon: "folder-outline",
            onPress: () => saveFile(dataExport),
          },
          {
            label: t("account.download.share"),
            icon: "share-outline",
            onPress: () => shareFile(dataExport),
          },
        ]}
      />
    </>
  );
}
