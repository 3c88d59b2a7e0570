import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "@/api/errors";
import { Banner } from "@/components/ui";
import type { DocumentDraft } from "@/queries/drafts";

import { ConflictBanner } from "./ConflictBanner";

function FailureBanner({ error, onRetry }: { error: unknown; onRetry(): Promise<unknown> }) {
  const { t } = useTranslation();
  const retry = useMutation({ mutationFn: onRetry });
  if (hasErrorCode(error, "validation_error", "request_too_large")) {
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

interface SaveProblemBannerProps<Document, Content> {
  draft: DocumentDraft<Document, Content>;
  /** Supplies the lines by which a conflict compares the two versions. */
  listLines?(document: Document): string[];
  className?: string;
}

/** Renders nothing unless the latest save of `draft` failed or conflicted. */
export function SaveProblemBanner<Document, Content>({
  draft,
  listLines = () => [],
  className,
}: SaveProblemBannerProps<Document, Content>) {
  if (draft.status !== "failed" && draft.status !== "conflict") return null;
  return (
    <View className={className}>
      {draft.status === "failed" ? (
        <FailureBanner error={draft.error} onRetry={draft.flush} />
      ) : (
        <ConflictBanner
          localLines={listLines(draft.document)}
          remoteLines={listLines(draft.savedDocument)}
          onResolve={draft.resolveConflict}
        />
      )}
    </View>
  );
}
