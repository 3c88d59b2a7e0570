import { useTranslation } from "react-i18next";
import { Modal } from "react-native";

import { Screen } from "@/components/ui";

import { DocumentView } from "./DocumentView";

interface PreviewModalProps {
  html: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PreviewModal({ html, isOpen, onClose }: PreviewModalProps) {
  const { t } = useTranslation();
  return (
    <Modal visible={isOpen} animationType="fade" onRequestClose={onClose}>
      <Screen title={t("export.preview.title")} isScrollable={false} onBack={onClose}>
        <DocumentView html={html} />
      </Screen>
    </Modal>
  );
}
