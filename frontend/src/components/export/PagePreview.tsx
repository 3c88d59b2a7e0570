import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Touchable } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import type { PaperSize } from "@/templates/paper";

import { PageThumbnail } from "./PageThumbnail";
import { PreviewModal } from "./PreviewModal";

interface PagePreviewProps {
  html: string;
  paperSize: PaperSize;
}

/** Shows the first page; a tap opens the whole document. */
export function PagePreview({ html, paperSize }: PagePreviewProps) {
  const { t } = useTranslation();
  const modal = useDisclosure();
  return (
    <View>
      <Touchable accessibilityLabel={t("export.preview.open")} onPress={modal.open}>
        <PageThumbnail html={html} paperSize={paperSize} />
        <View className="absolute -end-2.5 -top-2.5 rounded-full border border-border bg-sheet p-2">
          <Icon name="expand-outline" size={16} />
        </View>
      </Touchable>
      <PreviewModal html={html} isOpen={modal.isOpen} onClose={modal.close} />
    </View>
  );
}
