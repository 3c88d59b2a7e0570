import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { EmptyState, QueryView, Screen } from "@/components/ui";
import { useJobQuery } from "@/queries/jobs";
import { useShortlistQuery } from "@/queries/savedJobs";
import { getExistingData } from "@/utils/queryData";

import { JobDetail } from "./JobDetail";

export function JobDetailScreen({ externalId }: { externalId: string }) {
  const { t } = useTranslation();
  const jobQuery = useJobQuery(externalId);
  const savedJob = useShortlistQuery().data?.savedJobs.find(
    (saved) => saved.externalId === externalId,
  );
  const job = getExistingData(jobQuery) ?? savedJob?.snapshot;
  const isUnlisted = hasErrorCode(jobQuery.error, "not_found");

  if (job)
    return <JobDetail job={job} isSaved={savedJob !== undefined} isExpired={savedJob?.isExpired} />;
  return (
    <Screen title={t("jobs.detail.title")}>
      {isUnlisted ? (
        <EmptyState
          icon="briefcase-outline"
          tone="neutral"
          title={t("jobs.expired")}
          message={t("jobs.detail.missingMessage")}
        />
      ) : (
        <QueryView query={jobQuery}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
