import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/ui";

import { DocumentView } from "./DocumentView";

interface PreviewModalProps {
  html: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PreviewModal({ html, isOpen, onClose }: PreviewModalProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal visible={isOpen} animationType="fade" onRequestClose={onClose}>
      <Screen title={t("export.preview.title")} isScrollable={false} onBack={onClose}>
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          <DocumentView html={html} />
        </View>
      </Screen>
    </Modal>
  );
}
