import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { EmptyState } from "./EmptyState";
import type { IconName } from "./Icon";

interface ErrorStateProps {
  message: string;
  title?: string;
  icon?: IconName;
  onRetry: () => void;
}

export function ErrorState({
  message,
  title,
  icon = "alert-circle-outline",
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t("ui.errorTitle")}
      message={message}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
