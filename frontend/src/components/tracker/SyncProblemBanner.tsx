import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, useToast } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import type { Rejection } from "@/queries/applicationEdits";
import { useApplicationActions, useEditQueueState } from "@/queries/applications";

function RejectionBanner({ applicationId, applicationTitle, errorCode, values }: Rejection) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { clipboard } = useServices();
  const { dismissRejection } = useApplicationActions();
  const typedText = [values.title, values.company, values.jobUrl, values.notes]
    .filter(Boolean)
    .join("\n");

  async function copyTypedText() {
    await clipboard.copyText(typedText);
    showToast({ message: t("tracker.sync.copied") });
  }

  return (
    <>
      <Banner
        tone="danger"
        title={t("tracker.sync.rejectedTitle", { title: applicationTitle })}
        message={
          errorCode === "not_found"
            ? t("tracker.sync.deletedElsewhere")
            : getErrorMessage({ code: errorCode })
        }
      />
      <View className="flex-row flex-wrap justify-end">
        {typedText !== "" && (
          <Button
            label={t("tracker.sync.copyText")}
            variant="text"
            size="compact"
            onPress={() => void copyTypedText()}
          />
        )}
        <Button
          label={t("tracker.sync.dismiss")}
          variant="text"
          size="compact"
          onPress={() => dismissRejection(applicationId)}
        />
      </View>
    </>
  );
}

/** Shows the oldest rejected edit, or else a failure to store pending edits. */
export function SyncProblemBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const rejection = useEditQueueState(({ rejections }) => rejections[0]);
  const hasUnstoredEdits = useEditQueueState(
    (state) => state.hasWriteFailed && state.pendingEdits.length > 0,
  );
  if (!rejection && !hasUnstoredEdits) return null;
  return (
    <View className={className}>
      {rejection ? (
        <RejectionBanner {...rejection} />
      ) : (
        <Banner tone="warning" message={t("tracker.sync.writeFailed")} />
      )}
    </View>
  );
}
