import { randomUUID } from "expo-crypto";
import { Redirect } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Application, ApplicationValues } from "@/api/applications";
import { QueryView, Screen, useToast } from "@/components/ui";
import { MAX_NOTES_LENGTH } from "@/constants/tracker";
import { useApplicationActions, useApplicationListQuery } from "@/queries/applications";
import { findDuplicate, formatIsoDate, mergeDuplicate } from "@/utils/applications";

import { ApplicationForm } from "./ApplicationForm";
import type { SubmitHelpers } from "./useApplicationForm";

/** Query parameters that prefill the form. */
export type NewApplicationParams = Partial<
  Record<"title" | "company" | "jobUrl" | "cvId" | "coverLetterId" | "jobDescriptionId", string>
>;

function createInitialValues(params: NewApplicationParams): ApplicationValues {
  return {
    title: params.title ?? "",
    company: params.company ?? "",
    jobUrl: params.jobUrl ?? "",
    stage: "applied",
    appliedAt: formatIsoDate(new Date()),
    notes: "",
    cvId: params.cvId || null,
    coverLetterId: params.coverLetterId || null,
    jobDescriptionId: params.jobDescriptionId || null,
  };
}

function DuplicateRedirect({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  useEffect(
    () => showToast({ tone: "info", message: t("tracker.form.duplicate") }),
    [showToast, t],
  );
  return <Redirect href={`/application/${applicationId}`} />;
}

interface NewApplicationProps {
  params: NewApplicationParams;
  applications: Application[];
}

function NewApplication({ params, applications }: NewApplicationProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createApplication, updateApplication } = useApplicationActions();
  // One id for the screen's lifetime makes a double tap on Save create one application.
  const [newId] = useState(() => randomUUID());
  const [initialValues] = useState(() => createInitialValues(params));
  const [initialDuplicate] = useState(() => findDuplicate(applications, initialValues));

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
    const changes = mergeDuplicate(duplicate, values);
    if (changes.notes.length > MAX_NOTES_LENGTH) {
      return setFieldError("notes", t("tracker.form.mergedNotesTooLong"));
    }
    updateApplication(duplicate, changes);
    showToast({ tone: "info", message: t("tracker.form.duplicate") });
    closeScreen(`/application/${duplicate.id}`);
  }

  if (initialDuplicate) return <DuplicateRedirect applicationId={initialDuplicate.id} />;
  return <ApplicationForm initialValues={initialValues} onSubmit={saveApplication} isNew />;
}

export function NewApplicationScreen({ params }: { params: NewApplicationParams }) {
  const { t } = useTranslation();
  const listQuery = useApplicationListQuery();
  if (listQuery.data) return <NewApplication params={params} applications={listQuery.data} />;
  return (
    <Screen title={t("tracker.form.newTitle")}>
      <QueryView query={listQuery}>{() => null}</QueryView>
    </Screen>
  );
}
