import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, EmptyState, List, QueryView } from "@/components/ui";
import { SEARCH_DEBOUNCE_DELAY_MS } from "@/constants/jobs";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useJobSearchQuery } from "@/queries/jobs";
import { useShortlistQuery } from "@/queries/savedJobs";

import { JobCard } from "./JobCard";
import { EMPTY_FILTERS, type FilterProps } from "./jobFilters";
import { MatchCvSelector } from "./MatchCvSelector";
import { SearchControls } from "./SearchControls";

function NoResults({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const hasFilters = Object.values(filters).some(Boolean);
  const resetAction = { label: t("jobs.search.reset"), onPress: () => onChange(EMPTY_FILTERS) };
  return (
    <EmptyState
      icon="search"
      title={t("jobs.search.noResults")}
      message={t(hasFilters ? "jobs.search.noResultsMessage" : "jobs.search.noPostingsMessage")}
      action={hasFilters ? resetAction : undefined}
    />
  );
}

export function JobSearch({
  onOpenShortlist,
  ...filterProps
}: FilterProps & { onOpenShortlist: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const filters = useDebouncedValue(filterProps.filters, SEARCH_DEBOUNCE_DELAY_MS);
  const searchQuery = useJobSearchQuery(filters);
  const { data: jobs, error, hasNextPage, isFetching, isPlaceholderData } = searchQuery;
  const savedIds = new Set(useShortlistQuery().data?.savedJobs.map((job) => job.externalId));
  const canFetchNextPage =
    isOnline && hasNextPage && !isFetching && !searchQuery.isFetchNextPageError;
  const fetchNextPage = () => void searchQuery.fetchNextPage();
  useAnnouncement(
    jobs && !isPlaceholderData ? t("jobs.search.resultCount", { count: jobs.length }) : null,
  );

  const emptyState = isOnline ? (
    <QueryView query={searchQuery}>{() => <NoResults {...filterProps} />}</QueryView>
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t("common.offline")}
      message={t("jobs.search.offlineMessage")}
      action={{ label: t("jobs.search.openShortlist"), onPress: onOpenShortlist }}
    />
  );
  return (
    <List
      testID="job-results"
      data={jobs}
      keyExtractor={(job) => job.externalId}
      renderItem={({ item }) => <JobCard job={item} isSaved={savedIds.has(item.externalId)} />}
      onRefresh={searchQuery.refetch}
      onEndReached={canFetchNextPage ? fetchNextPage : undefined}
      isLoadingMore={searchQuery.isFetchingNextPage}
      ListHeaderComponent={
        <View className="-mb-2 gap-1">
          <SearchControls isSearching={isPlaceholderData && isFetching} {...filterProps} />
          <MatchCvSelector />
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        searchQuery.isFetchNextPageError ? (
          <Banner
            tone="danger"
            message={getErrorMessage(error)}
            action={{ label: t("common.retry"), onPress: fetchNextPage }}
          />
        ) : null
      }
    />
  );
}
