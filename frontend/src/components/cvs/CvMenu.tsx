import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { CvSummary } from "@/api/cvs";
import {
  ActionSheet,
  IconButton,
  Sheet,
  useConfirm,
  useErrorToast,
  useToast,
} from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useCvListQuery, useDeleteCvMutation } from "@/queries/cvs";
import { findVersions } from "@/utils/cvVersions";

import { RenameCvForm } from "./RenameCvForm";

interface CvMenuProps {
  cv: CvSummary;
  onDeleted?: () => void;
}

export function CvMenu({ cv, onDeleted }: CvMenuProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  // Outlives the sheet, so that closing it loses no typed text.
  const [typedTitle, setTypedTitle] = useState<string>();
  const { data: cvs = [] } = useCvListQuery();
  const deletion = useDeleteCvMutation(cv.id);

  function storeTypedTitle(title: string): void {
    setTypedTitle(title.trim() === cv.title ? undefined : title);
  }

  function finishRenaming(): void {
    setTypedTitle(undefined);
    renameSheet.close();
  }

  async function confirmDeletion() {
    const count = findVersions(cvs, cv.id).length;
    const isConfirmed = await confirm({
      title: t("cvs.delete.title"),
      message:
        count > 0
          ? t("cvs.delete.messageWithVersions", { title: cv.title, count })
          : t("cvs.delete.message", { title: cv.title }),
      confirmLabel: t("cvs.delete.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync(undefined, { onSuccess: onDeleted });
      showToast({ message: t("cvs.delete.success") });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="tertiary"
        label={t("cvs.menu", { title: cv.title })}
        isDisabled={deletion.isPending}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={cv.title}
        actions={[
          { label: t("cvs.rename.action"), icon: "pencil-outline", onPress: renameSheet.open },
          {
            label: t("common.delete"),
            icon: "trash-outline",
            tone: "danger",
            onPress: confirmDeletion,
          },
        ]}
      />
      <Sheet isOpen={renameSheet.isOpen} onClose={renameSheet.close} title={t("cvs.rename.title")}>
        <RenameCvForm
          cvId={cv.id}
          initialTitle={typedTitle ?? cv.title}
          onChangeTitle={storeTypedTitle}
          onRenamed={finishRenaming}
        />
      </Sheet>
    </>
  );
}
