import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Banner, Button, ListRow, Screen } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";

import { JobDescriptionSection } from "./JobDescriptionSection";
import { JobHeading } from "./JobHeading";
import { JobLinkRow } from "./JobLinkRow";
import { JobMatchCard } from "./JobMatchCard";
import { MatchJobButton } from "./MatchJobButton";
import { type ListedJobProps, StarButton } from "./StarButton";
import { useJobMetadata } from "./useJobMetadata";
import { useJobShortcuts } from "./useJobShortcuts";

const SHORTCUTS = [
  { path: "/letter/new", icon: "mail-outline", titleKey: "match.shortcuts.letter" },
  { path: "/interview/new", icon: "mic-outline", titleKey: "match.shortcuts.interview" },
] as const;

export function JobDetail({ job, isSaved, isExpired }: ListedJobProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { attributes, postedDate } = useJobMetadata(job);
  const { openForm, pendingPath } = useJobShortcuts(job);
  const footer = (
    <>
      <MatchJobButton externalId={job.externalId} />
      <Button
        label={t("jobs.detail.addToTracker")}
        icon="albums-outline"
        variant="secondary"
        size="compact"
        isLoading={pendingPath === "/application/new"}
        onPress={() => openForm("/application/new")}
      />
    </>
  );
  return (
    <Screen
      title={t("jobs.detail.title")}
      actions={<StarButton job={job} isSaved={isSaved} isExpired={isExpired} />}
      footer={footer}
    >
      <JobHeading title={job.title} company={job.company} metadata={[...attributes, postedDate]} />
      {isExpired && <Banner tone="warning" message={t("jobs.detail.expiredMessage")} />}
      <JobMatchCard job={job} />
      <JobDescriptionSection description={job.description} />
      <View className="gap-row">
        {job.url !== "" && <JobLinkRow url={job.url} />}
        {SHORTCUTS.map(({ path, icon, titleKey }) => (
          <ListRow
            key={path}
            icon={icon}
            title={t(titleKey)}
            subtitle={isOnline ? undefined : t("common.offline")}
            trailing={pendingPath === path && <ActivityIndicator color={colors.accent.text} />}
            isDisabled={!isOnline}
            onPress={() => openForm(path)}
          />
        ))}
      </View>
    </Screen>
  );
}
