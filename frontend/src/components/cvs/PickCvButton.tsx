import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useTranslation } from "react-i18next";

import { Button, useToast } from "@/components/ui";
import { CV_MIME_TYPES } from "@/constants/cvs";
import { useIsOnline } from "@/hooks/useIsOnline";

import { setPickedFile } from "./pickedFileStore";

interface PickCvButtonProps {
  label: string;
  variant?: "primary" | "secondary";
  onPicked?: () => void;
}

/** Opens the system's file picker, and stores the chosen file for the upload screen. */
export function PickCvButton({ label, variant, onPicked }: PickCvButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const picker = useMutation({
    mutationFn: () => getDocumentAsync({ type: CV_MIME_TYPES }),
    onSuccess({ assets }) {
      if (!assets?.[0]) return;
      const { uri, name, size, mimeType } = assets[0];
      setPickedFile({ uri, name, size, type: mimeType ?? "application/octet-stream" });
      onPicked?.();
    },
    onError: () => showToast({ tone: "danger", message: t("cvs.upload.pickerFailed") }),
  });

  return (
    <Button
      label={label}
      variant={variant}
      icon="cloud-upload-outline"
      isDisabled={!isOnline}
      isLoading={picker.isPending}
      onPress={picker.mutate}
    />
  );
}
