import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import type { DraftStatus } from "@/queries/drafts";

const STATUS_STYLES = {
  saved: { labelKey: "editor.status.saved", icon: "cloud-done-outline", tone: "hint" },
  saving: { labelKey: "editor.status.saving", icon: "cloud-upload-outline", tone: "hint" },
  offline: { labelKey: "editor.status.offline", icon: "phone-portrait-outline", tone: "hint" },
  failed: { labelKey: "editor.status.unsynced", icon: "alert-circle-outline", tone: "warning" },
  conflict: { labelKey: "editor.status.unsynced", icon: "alert-circle-outline", tone: "warning" },
} as const;

export function SaveStatus({ status }: { status: DraftStatus }) {
  const { t } = useTranslation();
  const { labelKey, icon, tone } = STATUS_STYLES[status];
  return (
    <View accessible className="max-w-[45%] flex-row items-center gap-1.5 px-3">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {t(labelKey)}
      </Text>
    </View>
  );
}
