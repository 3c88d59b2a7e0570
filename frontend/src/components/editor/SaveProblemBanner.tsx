import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "@/api/errors";
import { ActionSheet, Banner, useToast } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import type { DocumentDraft } from "@/queries/drafts";

interface SaveProblemBannerProps {
  draft: Pick<DocumentDraft<unknown, unknown>, "status" | "error" | "flush" | "resolveConflict">;
  className?: string;
}

function FailureBanner({ draft }: SaveProblemBannerProps) {
  const { t } = useTranslation();
  const retry = useMutation({ mutationFn: draft.flush });
  if (hasErrorCode(draft.error, "validation_error", "request_too_large")) {
    return <Banner tone="warning" message={t("editor.failure.refused")} />;
  }
  return (
    <Banner
      tone="warning"
      message={t("editor.failure.message")}
      action={{
        label: t("common.retry"),
        isLoading: retry.isPending,
        onPress: () => retry.mutate(),
      }}
    />
  );
}

function ConflictBanner({ draft }: SaveProblemBannerProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const sheet = useDisclosure();
  const resolution = useMutation({
    mutationFn: draft.resolveConflict,
    onError: (error) => showToast({ tone: "danger", message: getErrorMessage(error) }),
  });
  return (
    <>
      <Banner
        tone="warning"
        message={t("editor.conflict.message")}
        action={{
          label: t("editor.conflict.choose"),
          isLoading: resolution.isPending,
          onPress: sheet.open,
        }}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("editor.conflict.choose")}
        actions={[
          {
            icon: "phone-portrait-outline",
            label: t("editor.conflict.local"),
            description: t("editor.conflict.localDescription"),
            onPress: () => resolution.mutate("local"),
          },
          {
            icon: "cloud-download-outline",
            label: t("editor.conflict.remote"),
            description: t("editor.conflict.remoteDescription"),
            onPress: () => resolution.mutate("remote"),
          },
        ]}
      />
    </>
  );
}

/** Renders nothing unless the latest save of `draft` failed or conflicted. */
export function SaveProblemBanner({ draft, className }: SaveProblemBannerProps) {
  if (draft.status !== "failed" && draft.status !== "conflict") return null;
  const StatusBanner = draft.status === "failed" ? FailureBanner : ConflictBanner;
  return (
    <View className={className}>
      <StatusBanner draft={draft} />
    </View>
  );
}
