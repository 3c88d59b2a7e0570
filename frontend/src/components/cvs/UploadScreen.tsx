import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import type { CvFile } from "@/api/files";
import { useMeteredAction } from "@/components/billing/useMeteredAction";
import { Screen } from "@/components/ui";
import { useCvProcessingQuery, useUploadCvMutation } from "@/queries/cvUpload";
import { triggerHaptic } from "@/utils/haptics";

import { UploadFailureScreen } from "./UploadFailureScreen";
import { UploadProgress } from "./UploadProgress";

/** Uploads `file` on mount, and opens its report when the server has scored it. */
export function UploadScreen({ file }: { file: CvFile }) {
  const { t } = useTranslation();
  const { runAction } = useMeteredAction({ counter: "atsScores" });
  const upload = useUploadCvMutation(file);
  const processing = useCvProcessingQuery(upload.data?.id);
  const cv = processing.data;
  const startUpload = () => void runAction(() => upload.mutateAsync());
  const startFirstUpload = useEffectEvent(startUpload);

  useEffect(() => startFirstUpload(), []);

  useEffect(() => {
    if (cv?.status !== "ready") return;
    triggerHaptic("success");
    router.replace(`/cv/${cv.id}`);
  }, [cv?.id, cv?.status]);

  if (upload.error) {
    return <UploadFailureScreen fileName={file.name} error={upload.error} onRetry={startUpload} />;
  }
  if (cv?.status === "failed") {
    const error = { code: cv.errorCode, params: cv.errorParams };
    return <UploadFailureScreen fileName={file.name} error={error} onRetry={startUpload} />;
  }
  if (processing.error) {
    // The CV exists, so uploading the file again would count a second ATS score.
    return (
      <UploadFailureScreen
        fileName={file.name}
        error={processing.error}
        onRetry={processing.refetch}
      />
    );
  }
  return (
    <Screen title={t("cvs.upload.title")}>
      <UploadProgress
        fileName={file.name}
        stage={cv?.status ?? (upload.isSuccess ? "parsing" : "uploading")}
        uploadedFraction={upload.uploadedFraction}
      />
    </Screen>
  );
}
