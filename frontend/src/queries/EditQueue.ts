import { createStore } from "zustand";

import type { Application } from "@/api/applications";
import { ApiError, isTransientError } from "@/api/errors";
import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from "@/constants/tracker";
import type { Account } from "@/context/account";
import {
  addRejection,
  type ApplicationEdit,
  applyResult,
  type Rejection,
  sendEdit,
} from "@/queries/applicationEdits";
import { applicationQueryKeys } from "@/queries/applicationQueryKeys";

/** The suffix is the version of `StoredQueue`. A new version must migrate the previous row. */
const STORAGE_KEY = "tracker/queue/v1";

interface StoredQueue {
  pendingEdits: ApplicationEdit[];
  rejections: Rejection[];
}

export interface EditQueueState extends StoredQueue {
  isRestored: boolean;
  /** True while the latest state exists in memory only. */
  hasWriteFailed: boolean;
}

/** A `server_error` has no API error body, so its 4xx status can come from a proxy. */
function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && error.code !== "server_error";
}

/** Stores tracker edits on the device, then sends them one at a time, oldest first. */
export class EditQueue {
  readonly store = createStore<EditQueueState>(() => ({
    pendingEdits: [],
    rejections: [],
    isRestored: false,
    hasWriteFailed: false,
  }));

  private readonly account: Account;
  private lastStorageOperation: Promise<void>;
  private isStarted = false;
  private isSending = false;
  private isRefetchNeeded = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(account: Account) {
    this.account = account;
    this.lastStorageOperation = this.restoreState();
  }

  enqueueEdit(edit: ApplicationEdit): void {
    this.updateState(({ pendingEdits }) => ({ pendingEdits: [...pendingEdits, edit] }));
    void this.sendPendingEdits();
  }

  dismissRejection(applicationId: string): void {
    this.updateState(({ rejections }) => ({
      rejections: rejections.filter((rejection) => rejection.applicationId !== applicationId),
    }));
  }

  /** Sends current and future edits until the returned function is called. */
  startSending(): () => void {
    this.isStarted = true;
    void this.sendPendingEdits();
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
    };
  }

  private async restoreState(): Promise<void> {
    const stored = await this.account.storage
      .read<StoredQueue>(STORAGE_KEY)
      .catch((error: unknown) => {
        console.warn(`Failed to read the edit queue at key=${STORAGE_KEY}`, error);
        return null;
      });
    this.store.setState(({ pendingEdits }) => ({
      pendingEdits: [...(stored?.pendingEdits ?? []), ...pendingEdits],
      rejections: stored?.rejections ?? [],
      isRestored: true,
    }));
    void this.sendPendingEdits();
  }

  private updateState(update: (state: StoredQueue) => Partial<StoredQueue>): void {
    this.store.setState(update);
    this.lastStorageOperation = this.lastStorageOperation.then(() => this.writeState());
  }

  private async writeState(): Promise<void> {
    const { pendingEdits, rejections } = this.store.getState();
    try {
      await this.account.storage.write(STORAGE_KEY, { pendingEdits, rejections });
      this.store.setState({ hasWriteFailed: false });
    } catch {
      // Sending continues: on a full disk, only the server can keep the edit.
      this.store.setState({ hasWriteFailed: true });
    }
  }

  private getNextEdit(): ApplicationEdit | undefined {
    const { isRestored, pendingEdits } = this.store.getState();
    return this.isStarted && isRestored ? pendingEdits[0] : undefined;
  }

  private async sendPendingEdits(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let edit = this.getNextEdit(); edit; edit = this.getNextEdit()) {
        await this.lastStorageOperation;
        await this.settleEdit(edit);
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch {
      this.scheduleRetry();
    }
    this.isSending = false;
    this.refetchIfNeeded();
  }

  /** Dequeues `edit` when the server accepts or rejects it. Throws on any other failure. */
  private async settleEdit(edit: ApplicationEdit): Promise<void> {
    try {
      await this.cacheResult(edit.applicationId, await sendEdit(edit));
    } catch (error) {
      if (!isRejection(error)) throw error;
      this.isRefetchNeeded = true;
      this.updateState(({ rejections }) => ({
        rejections: addRejection(rejections, edit, error.code),
      }));
    }
    this.updateState(({ pendingEdits }) => ({ pendingEdits: pendingEdits.slice(1) }));
  }

  private async cacheResult(applicationId: string, result: Application | null): Promise<void> {
    const { queryClient } = this.account;
    const queryKey = applicationQueryKeys.list();
    // A fetch that started before the edit was accepted would revert it once it is dequeued.
    if (queryClient.isFetching({ queryKey })) {
      this.isRefetchNeeded = true;
      await queryClient.cancelQueries({ queryKey });
    }
    queryClient.setQueryData<Application[]>(
      queryKey,
      (applications) => applications && applyResult(applications, applicationId, result),
    );
  }

  private refetchIfNeeded(): void {
    if (!this.isRefetchNeeded) return;
    this.isRefetchNeeded = false;
    void this.account.queryClient.invalidateQueries({ queryKey: applicationQueryKeys.list() });
  }

  private scheduleRetry(): void {
    if (!this.isStarted) return;
    this.retryTimer = setTimeout(() => void this.sendPendingEdits(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
