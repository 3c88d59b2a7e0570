import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton, useConfirm, useErrorToast, useToast } from "@/components/ui";
import { useDeleteInterviewMutation } from "@/queries/interviews";

export function DeleteInterviewButton({ interviewId }: { interviewId: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const deleteInterview = useDeleteInterviewMutation(interviewId);

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("interviews.delete.title"),
      message: t("interviews.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteInterview.mutate(undefined, {
        onSuccess: () => {
          showToast({ message: t("interviews.delete.done") });
          router.dismissTo("/interviews");
        },
        onError: showErrorToast,
      });
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t("interviews.delete.action")}
      isDisabled={deleteInterview.isPending}
      onPress={deleteAfterConfirmation}
    />
  );
}
