import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { InterviewProgress, InterviewSummary } from "@/api/interviews";
import { InterviewRow } from "@/components/interviews/progress/InterviewRow";
import { ProgressOverview } from "@/components/interviews/progress/ProgressOverview";
import { Button, EmptyState, List, QueryView, Screen } from "@/components/ui";
import { useInterviewProgressQuery, useInterviewSummariesQuery } from "@/queries/interviews";

export function ProgressScreen() {
  const { t } = useTranslation();
  const progressQuery = useInterviewProgressQuery();
  const summariesQuery = useInterviewSummariesQuery();

  function loadNextPage(): void {
    if (summariesQuery.hasNextPage && !summariesQuery.isFetching) {
      void summariesQuery.fetchNextPage();
    }
  }

  function renderList(progress: InterviewProgress, interviews: InterviewSummary[]) {
    return (
      <List
        data={interviews.filter(({ status }) => status === "complete")}
        keyExtractor={(interview) => interview.id}
        renderItem={({ item }) => <InterviewRow interview={item} />}
        onRefresh={() => Promise.all([progressQuery.refetch(), summariesQuery.refetch()])}
        onEndReached={loadNextPage}
        isLoadingMore={summariesQuery.isFetchingNextPage}
        ListHeaderComponent={
          <ProgressOverview
            progress={progress}
            unfinishedInterviews={interviews.filter(({ status }) => status === "in_progress")}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="mic-outline"
            title={t("interviews.progress.emptyTitle")}
            message={t("interviews.progress.emptyMessage")}
          />
        }
      />
    );
  }

  return (
    <Screen
      variant="tab"
      title={t("common.tabs.interviews")}
      isScrollable={false}
      footer={
        <Button
          label={t("interviews.progress.start")}
          icon="mic-outline"
          onPress={() => router.push("/interview/new")}
        />
      }
    >
      <QueryView query={progressQuery}>
        {(progress) => (
          <QueryView query={summariesQuery}>
            {(interviews) => renderList(progress, interviews)}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
