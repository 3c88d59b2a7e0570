import { useTranslation } from "react-i18next";

import type { Application } from "@/api/applications";
import { Button, useConfirm, useToast } from "@/components/ui";
import { useApplicationActions } from "@/queries/applications";

interface DeleteApplicationButtonProps {
  application: Application;
  onDeleted: () => void;
}

export function DeleteApplicationButton({ application, onDeleted }: DeleteApplicationButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { deleteApplication } = useApplicationActions();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("tracker.delete.title"),
      message: t("tracker.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteApplication(application);
    showToast({ message: t("tracker.delete.done") });
    onDeleted();
  }

  return (
    <Button
      label={t("tracker.delete.action")}
      icon="trash-outline"
      variant="danger"
      onPress={() => void confirmDeletion()}
    />
  );
}
