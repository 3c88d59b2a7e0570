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
  return (
    <QueryView query={shortlistQuery}>
      {({ savedJobs, skillGaps }) => (
        <List
          data={savedJobs}
          keyExtractor={(savedJob) => savedJob.externalId}
          renderItem={({ item }) => (
            <JobCard job={item.snapshot} isSaved isExpired={item.isExpired} />
          )}
          onRefresh={shortlistQuery.refetch}
          ListHeaderComponent={
            savedJobs.length > 0 ? (
              <View className="-my-2 gap-1">
                <MatchCvSelector />
                {skillGaps && <SkillGapCard {...skillGaps} />}
              </View>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="star-outline"
              title={t("jobs.shortlist.emptyTitle")}
              message={t("jobs.shortlist.emptyMessage")}
              action={{ label: t("jobs.shortlist.findJobs"), onPress: onOpenSearch }}
            />
          }
        />
      )}
    </QueryView>
  );
}
