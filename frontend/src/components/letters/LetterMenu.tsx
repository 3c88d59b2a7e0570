import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { CoverLetter } from "@/api/coverLetters";
import { PaperSizeSheet } from "@/components/export/PaperSizeSheet";
import { ActionSheet, IconButton, useConfirm, useErrorToast, useToast } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useDeleteCoverLetterMutation } from "@/queries/coverLetters";
import { usePaperSize } from "@/queries/exportSettings";

import { getLetterTitle } from "./letterTitle";

interface LetterMenuProps {
  letter: CoverLetter;
  onDeleted: () => void;
}

export function LetterMenu({ letter, onDeleted }: LetterMenuProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const menu = useDisclosure();
  const paperSizeSheet = useDisclosure();
  const { paperSize } = usePaperSize();
  const deletion = useDeleteCoverLetterMutation(letter.id);
  const title = getLetterTitle(letter, t);

  function closeDeletedLetter() {
    onDeleted();
    showToast({ message: t("letters.delete.success") });
    router.back();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("letters.delete.title"),
      message: t("letters.delete.message", { title }),
      confirmLabel: t("letters.delete.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: closeDeletedLetter,
      onError: showErrorToast,
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("letters.menu")}
        isDisabled={deletion.isPending}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={[
          {
            label: t("export.paperSize"),
            description: t(`export.paperSizes.${paperSize}`),
            icon: "document-outline",
            onPress: paperSizeSheet.open,
          },
          {
            label: t("common.delete"),
            icon: "trash-outline",
            tone: "danger",
            onPress: confirmDeletion,
          },
        ]}
      />
      <PaperSizeSheet isOpen={paperSizeSheet.isOpen} onClose={paperSizeSheet.close} />
    </>
  );
}
