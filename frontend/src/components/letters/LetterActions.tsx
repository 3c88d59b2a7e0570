import { useTranslation } from "react-i18next";

import type { CoverLetter } from "@/api/coverLetters";
import { PreviewModal } from "@/components/export/PreviewModal";
import { ActionTiles, useToast } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useDisclosure } from "@/hooks/useDisclosure";

import { RegenerateSheet } from "./RegenerateSheet";

interface LetterActionsProps {
  letter: CoverLetter;
  previewHtml: string;
  flushDraft: () => Promise<CoverLetter>;
}

export function LetterActions({ letter, previewHtml, flushDraft }: LetterActionsProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const preview = useDisclosure();
  const regenerateSheet = useDisclosure();

  async function copyBody() {
    await clipboard.copyText(letter.body);
    showToast({ message: t("letters.copied") });
  }

  return (
    <>
      <ActionTiles
        actions={[
          { label: t("export.preview.title"), icon: "eye-outline", onPress: preview.open },
          { label: t("letters.copy"), icon: "copy-outline", onPress: copyBody },
          {
            label: t("letters.regenerate.action"),
            icon: "sparkles-outline",
            onPress: regenerateSheet.open,
          },
        ]}
      />
      <PreviewModal html={previewHtml} isOpen={preview.isOpen} onClose={preview.close} />
      <RegenerateSheet
        letter={letter}
        flushDraft={flushDraft}
        isOpen={regenerateSheet.isOpen}
        onClose={regenerateSheet.close}
      />
    </>
  );
}
