import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/errors";
import { useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { saveFile, shareFile } from "@/services/fileExport";

/** Saves or shares a file, and reports the outcome in a toast. */
export function useFileExport() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function showError(error: Error, fileErrorMessage: string) {
    const message = error instanceof ApiError ? getErrorMessage(error) : fileErrorMessage;
    showToast({ tone: "danger", message });
  }

  const saving = useMutation({
    mutationFn: saveFile,
    onSuccess(name) {
      if (name) showToast({ message: t("export.file.saved", { name }) });
    },
    onError: (error) => showError(error, t("export.file.saveFailed")),
  });
  const sharing = useMutation({
    mutationFn: shareFile,
    onError: (error) => showError(error, t("export.file.shareFailed")),
  });

  return {
    saveFile: saving.mutate,
    shareFile: sharing.mutate,
    isSaving: saving.isPending,
    isSharing: sharing.isPending,
  };
}
