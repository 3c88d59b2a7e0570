import {
  type Application,
  type ApplicationValues,
  createApplication,
  deleteApplication,
  updateApplication,
} from "@/api/applications";

interface BaseEdit {
  applicationId: string;
  /** Names the application in the message about a rejected edit. */
  applicationTitle: string;
  editedAt: string;
}

export type EditOperation =
  | { type: "create"; values: ApplicationValues }
  | { type: "update"; values: Partial<ApplicationValues> }
  | { type: "delete"; values?: never };

export type ApplicationEdit = BaseEdit & EditOperation;

/** The rejected edits of one application, merged. `errorCode` is that of the first. */
export interface Rejection {
  applicationId: string;
  applicationTitle: string;
  errorCode: string;
  values: Partial<ApplicationValues>;
}

function buildApplication(id: string, values: ApplicationValues, editedAt: string): Application {
  const stageHistory = [{ stage: values.stage, changedAt: editedAt }];
  return { id, ...values, stageChangedAt: editedAt, stageHistory };
}

function applyValues(
  application: Application,
  values: Partial<ApplicationValues>,
  editedAt: string,
): Application {
  const updated = { ...application, ...values };
  if (updated.stage === application.stage) return updated;
  const stageHistory = [...application.stageHistory, { stage: updated.stage, changedAt: editedAt }];
  return { ...updated, stageChangedAt: editedAt, stageHistory };
}

/** Idempotent, because a refetch can contain an edit whose response has not arrived. */
export function applyEdit(applications: Application[], edit: ApplicationEdit): Application[] {
  const { applicationId, editedAt } = edit;
  switch (edit.type) {
    case "create":
      return applications.some(({ id }) => id === applicationId)
        ? applications
        : [buildApplication(applicationId, edit.values, editedAt), ...applications];
    case "update":
      return applications.map((application) =>
        application.id === applicationId
          ? applyValues(application, edit.values, editedAt)
          : application,
      );
    case "delete":
      return applications.filter(({ id }) => id !== applicationId);
  }
}

/** Resolves to the server's version of the application, or to null for a deletion. */
export async function sendEdit(edit: ApplicationEdit): Promise<Application | null> {
  const { applicationId, editedAt } = edit;
  switch (edit.type) {
    case "create":
      return createApplication({ id: applicationId, editedAt, ...edit.values });
    case "update":
      return updateApplication(applicationId, { editedAt, ...edit.values });
    case "delete":
      await deleteApplication(applicationId);
      return null;
  }
}

/** Inserts, replaces or, if `result` is null, removes the application `applicationId`. */
export function applyResult(
  applications: Application[],
  applicationId: string,
  result: Application | null,
): Application[] {
  if (result === null) return applications.filter(({ id }) => id !== applicationId);
  return applications.some(({ id }) => id === applicationId)
    ? applications.map((application) => (application.id === applicationId ? result : application))
    : [result, ...applications];
}

export function addRejection(
  rejections: Rejection[],
  { applicationId, applicationTitle, values }: ApplicationEdit,
  errorCode: string,
): Rejection[] {
  const previous = rejections.find((rejection) => rejection.applicationId === applicationId);
  return [
    ...rejections.filter((rejection) => rejection !== previous),
    {
      applicationId,
      applicationTitle,
      errorCode: previous?.errorCode ?? errorCode,
      values: { ...previous?.values, ...values },
    },
  ];
}
