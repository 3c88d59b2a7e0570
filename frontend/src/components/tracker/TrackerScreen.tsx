import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, QueryView, Screen } from "@/components/ui";
import { useApplicationListQuery } from "@/queries/applications";

import { Board } from "./board/Board";
import { ShareCsvButton } from "./ShareCsvButton";
import { SyncProblemBanner } from "./SyncProblemBanner";

export function TrackerScreen() {
  const { t } = useTranslation();
  const listQuery = useApplicationListQuery();
  const applications = listQuery.data ?? [];
  const hasApplications = applications.length > 0;
  return (
    <Screen
      variant="tab"
      title={t("common.tabs.tracker")}
      isScrollable={!hasApplications}
      onRefresh={listQuery.refetch}
      actions={hasApplications && <ShareCsvButton applications={applications} />}
      footer={
        <Button
          label={t("tracker.add")}
          icon="add"
          onPress={() => router.push("/application/new")}
        />
      }
    >
      <SyncProblemBanner className={hasApplications ? "px-gutter pb-2" : undefined} />
      <QueryView query={listQuery}>
        {() =>
          hasApplications ? (
            <Board applications={applications} onRefresh={listQuery.refetch} />
          ) : (
            <EmptyState
              icon="albums-outline"
              title={t("tracker.empty.title")}
              message={t("tracker.empty.message")}
              action={{
                label: t("jobs.shortlist.findJobs"),
                onPress: () => router.navigate("/jobs"),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
