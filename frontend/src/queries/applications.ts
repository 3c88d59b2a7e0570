import { queryOptions, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { type Application, type ApplicationValues, fetchApplications } from "@/api/applications";
import { ApiError } from "@/api/errors";
import type { Account } from "@/context/account";
import { useAccount } from "@/context/SessionContext";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { applyEdit, type EditOperation } from "@/queries/applicationEdits";
import { applicationQueryKeys } from "@/queries/applicationQueryKeys";
import { EditQueue, type EditQueueState } from "@/queries/EditQueue";

const queuesByAccount = new WeakMap<Account, EditQueue>();

const listQueryOptions = queryOptions({
  queryKey: applicationQueryKeys.list(),
  queryFn: fetchApplications,
});

function getEditQueue(account: Account): EditQueue {
  const queue = queuesByAccount.get(account) ?? new EditQueue(account);
  queuesByAccount.set(account, queue);
  return queue;
}

export function useEditQueueState<Value>(select: (state: EditQueueState) => Value): Value {
  return useStore(getEditQueue(useAccount()).store, select);
}

/** Returns the number of tracker edits that the server has not received. */
export function useUnsyncedEditCount(): number {
  return useEditQueueState(({ pendingEdits }) => pendingEdits.length);
}

/** Returns every application, newest first, with the pending edits applied. */
export function useApplicationListQuery() {
  const { data: serverApplications, error, isFetching, refetch } = useQuery(listQueryOptions);
  const isRestored = useEditQueueState((state) => state.isRestored);
  const pendingEdits = useEditQueueState((state) => state.pendingEdits);
  const data = useMemo(
    () =>
      isRestored && serverApplications
        ? pendingEdits.reduce(applyEdit, serverApplications)
        : undefined,
    [isRestored, pendingEdits, serverApplications],
  );
  return { data, error, isFetching: isFetching || !isRestored, refetch };
}

/** Reads from the list, so every application is available offline. */
export function useApplicationQuery(applicationId: string) {
  const listQuery = useApplicationListQuery();
  const data = listQuery.data?.find(({ id }) => id === applicationId);
  const isMissing = listQuery.data && !data && !listQuery.isFetching;
  const error = isMissing
    ? new ApiError({ code: "not_found", message: `No application has id=${applicationId}` })
    : listQuery.error;
  return { ...listQuery, data, error };
}

function createApplicationActions(queue: EditQueue) {
  function enqueueOperation(
    applicationId: string,
    applicationTitle: string,
    operation: EditOperation,
  ) {
    queue.enqueueEdit({
      applicationId,
      applicationTitle,
      editedAt: new Date().toISOString(),
      ...operation,
    });
  }

  return {
    createApplication(id: string, values: ApplicationValues) {
      enqueueOperation(id, values.title, { type: "create", values });
    },
    /** Sends only the values that differ from `base`, so another device's edits of other fields stay. */
    updateApplication(base: Application, values: Partial<ApplicationValues>) {
      const changes = Object.entries(values).filter(
        ([field, value]) => value !== base[field as keyof ApplicationValues],
      );
      if (changes.length === 0) return;
      enqueueOperation(base.id, base.title, {
        type: "update",
        values: Object.fromEntries(changes),
      });
    },
    deleteApplication({ id, title }: Application) {
      enqueueOperation(id, title, { type: "delete" });
    },
    dismissRejection: (applicationId: string) => queue.dismissRejection(applicationId),
  };
}

/** Returns stable functions whose edits show at once, online or offline. */
export function useApplicationActions() {
  const queue = getEditQueue(useAccount());
  return useMemo(() => createApplicationActions(queue), [queue]);
}

/** Keeps a copy of the tracker on the device, and sends queued edits while online. */
export function useApplicationSync(): void {
  const queue = getEditQueue(useAccount());
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useQuery({ ...listQueryOptions, notifyOnChangeProps: [] });

  // A change of `isForeground` restarts sending, which skips the remaining retry delay.
  useEffect(() => (isOnline ? queue.startSending() : undefined), [queue, isOnline, isForeground]);
}
