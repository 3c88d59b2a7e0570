import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "@/api/errors";
import { Button, Chip, EmptyState, Screen } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { triggerHaptic } from "@/utils/haptics";

import { PickCvButton } from "./PickCvButton";

/** Errors that the same file would cause again. */
const FILE_ERROR_CODES = [
  "corrupt_file",
  "empty_file",
  "encrypted_file",
  "file_too_large",
  "legacy_doc_file",
  "no_text_layer",
  "too_many_pages",
  "too_much_text",
  "unsupported_file_type",
];

interface UploadFailureScreenProps {
  fileName: string;
  error: unknown;
  onRetry: () => void;
}

export function UploadFailureScreen({ fileName, error, onRetry }: UploadFailureScreenProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  const isFileError = hasErrorCode(error, ...FILE_ERROR_CODES);
  useAnnouncement(message);
  useEffect(() => triggerHaptic("warning"), []);

  const footer = (
    <>
      {!isFileError && <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />}
      <PickCvButton
        label={t("cvs.upload.chooseAnother")}
        variant={isFileError ? "primary" : "secondary"}
      />
    </>
  );
  return (
    <Screen title={t("cvs.upload.title")} footer={footer}>
      <View className="grow justify-center">
        <View className="items-center">
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={t(isFileError ? "cvs.upload.fileErrorTitle" : "cvs.upload.errorTitle")}
            message={message}
          />
          <Chip icon="document-outline" label={fileName} />
        </View>
      </View>
    </Screen>
  );
}
