import { randomUUID } from "expo-crypto";
import { Redirect } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Application, ApplicationValues } from "@/api/applications";
import { QueryStateScreen, useToast } from "@/components/ui";
import { MAX_NOTES_LENGTH } from "@/constants/tracker";
import { useApplicationActions, useApplicationListQuery } from "@/queries/applications";
import { useCvListQuery } from "@/queries/cvs";
import { findDuplicate, mergeDuplicate } from "@/utils/applications";

import { ApplicationForm } from "./ApplicationForm";
import type { SubmitHelpers } from "./useApplicationForm";
import { type NewApplicationParams, usePrefilledValues } from "./usePrefilledValues";

function DuplicateRedirect({
  duplicate,
  onMerge,
}: {
  duplicate: Application;
  onMerge: () => void;
}) {
  const mergeValues = useEffectEvent(onMerge);
  useEffect(() => mergeValues(), []);
  return <Redirect href={`/application/${duplicate.id}`} />;
}

interface NewApplicationProps {
  initialValues: ApplicationValues;
  applications: Application[];
}

function NewApplication({ initialValues, applications }: NewApplicationProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createApplication, updateApplication } = useApplicationActions();
  const { data: cvs = [] } = useCvListQuery();
  // One id for the screen's lifetime makes a double tap on Save create one application.
  const [newId] = useState(() => randomUUID());
  const [initialDuplicate] = useState(() => findDuplicate(applications, initialValues));

  function updateDuplicate(duplicate: Application, values: ApplicationValues) {
    updateApplication(duplicate, mergeDuplicate(duplicate, values, cvs));
    showToast({ tone: "info", message: t("tracker.form.duplicate") });
  }

  function saveApplication(
    values: ApplicationValues,
    { closeScreen, setFieldError }: SubmitHelpers,
  ) {
    const duplicate = findDuplicate(applications, values);
    if (!duplicate || duplicate.id === newId) {
      createApplication(newId, values);
      showToast({ message: t("tracker.form.added") });
      return closeScreen(`/application/${newId}`);
    }
    if (mergeDuplicate(duplicate, values, cvs).notes.length > MAX_NOTES_LENGTH) {
      return setFieldError("notes", t("tracker.form.mergedNotesTooLong"));
    }
    updateDuplicate(duplicate, values);
    closeScreen(`/application/${duplicate.id}`);
  }

  if (initialDuplicate) {
    return (
      <DuplicateRedirect
        duplicate={initialDuplicate}
        onMerge={() => updateDuplicate(initialDuplicate, initialValues)}
      />
    );
  }
  return <ApplicationForm initialValues={initialValues} onSubmit={saveApplication} isNew />;
}

export function NewApplicationScreen({ params }: { params: NewApplicationParams }) {
  const { t } = useTranslation();
  const listQuery = useApplicationListQuery();
  const initialValues = usePrefilledValues(params);
  if (listQuery.data && initialValues) {
    return <NewApplication initialValues={initialValues} applications={listQuery.data} />;
  }
  return <QueryStateScreen title={t("tracker.form.newTitle")} query={listQuery} />;
}
