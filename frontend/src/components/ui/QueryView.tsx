import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's state. Cached data outlives a failed refetch, unless the resource was deleted. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const refetch = () => void query.refetch();

  if (hasErrorCode(query.error, "not_found")) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t("ui.deletedTitle")}
        message={t("ui.deletedMessage")}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.error === null || query.isFetching) return <LoadingState />;
  if (hasErrorCode(query.error, "offline")) {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        title={t("common.offline")}
        message={t("ui.offlineMessage")}
        onRetry={refetch}
      />
    );
  }
  return <ErrorState message={getErrorMessage(query.error)} onRetry={refetch} />;
}
