import { useTranslation } from "react-i18next";

import type { Application, ApplicationValues } from "@/api/applications";
import { QueryStateScreen } from "@/components/ui";
import { useFirstDefinedValue } from "@/hooks/useFirstDefinedValue";
import { useApplicationActions, useApplicationQuery } from "@/queries/applications";

import { ApplicationForm } from "./ApplicationForm";

function getValues({
  id,
  stageChangedAt,
  stageHistory,
  ...values
}: Application): ApplicationValues {
  return values;
}

export function EditApplicationScreen({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const { updateApplication } = useApplicationActions();
  const applicationQuery = useApplicationQuery(applicationId);
  // Saving compares with the version that filled the form, so it reverts no later remote edit.
  const base = useFirstDefinedValue(applicationQuery.data);

  if (!base) {
    return <QueryStateScreen title={t("tracker.form.editTitle")} query={applicationQuery} />;
  }
  return (
    <ApplicationForm
      initialValues={getValues(base)}
      onSubmit={(values, { closeScreen }) => {
        updateApplication(base, values);
        closeScreen();
      }}
    />
  );
}
