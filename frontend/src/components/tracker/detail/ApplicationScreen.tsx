import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryView, Screen } from "@/components/ui";
import { useApplicationQuery } from "@/queries/applications";

import { SyncProblemBanner } from "../SyncProblemBanner";
import { ApplicationDetail } from "./ApplicationDetail";

export function ApplicationScreen({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const applicationQuery = useApplicationQuery(applicationId);
  const { data, refetch } = applicationQuery;
  // The detail stays mounted after a deletion on another device, so typed notes are not lost.
  const [lastVersion, setLastVersion] = useState(data);
  if (data && data !== lastVersion) setLastVersion(data);
  const application = data ?? lastVersion;

  if (application)
    return <ApplicationDetail application={application} isMissing={!data} onRefresh={refetch} />;
  return (
    <Screen title={t("tracker.detail.title")}>
      <SyncProblemBanner />
      <QueryView query={applicationQuery}>{() => null}</QueryView>
    </Screen>
  );
}
