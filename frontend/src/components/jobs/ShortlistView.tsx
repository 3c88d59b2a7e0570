import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, List, QueryView } from "@/components/ui";
import { useShortlistQuery } from "@/queries/savedJobs";

import { JobCard } from "./JobCard";
import { MatchCvSelector } from "./MatchCvSelector";
import { SkillGapCard } from "./SkillGapCard";

export function ShortlistView({ onOpenSearch }: { onOpenSearch: () => void }) {
  const { t } = useTranslation();
  const shortlistQuery = useShortlistQuery();
  const { savedJobs = [], skillGaps } = shortlistQuery.data ?? {};
  const header = (
    <View className="-my-2 gap-1">
      <MatchCvSelector />
      {skillGaps && <SkillGapCard {...skillGaps} />}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="star-outline"
      title={t("jobs.shortlist.emptyTitle")}
      message={t("jobs.shortlist.emptyMessage")}
      action={{ label: t("jobs.shortlist.findJobs"), onPress: onOpenSearch }}
    />
  );
  return (
    <List
      data={savedJobs}
      keyExtractor={(savedJob) => savedJob.externalId}
      renderItem={({ item }) => (
        <JobCard job={item.snapshot} isSaved isExpired={item.isExpired} hasUndo />
      )}
      onRefresh={shortlistQuery.refetch}
      ListHeaderComponent={savedJobs.length > 0 ? header : null}
      ListEmptyComponent={<QueryView query={shortlistQuery}>{() => emptyState}</QueryView>}
    />
  );
}
