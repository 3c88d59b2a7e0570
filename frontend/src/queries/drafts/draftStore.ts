import { createStore } from "zustand";

import type { AccountStorage } from "@/services/AccountStorage";

const STORAGE_KEY = "drafts";

/** The edits of one document that the server has not confirmed. */
export interface Draft<Content = unknown> {
  sourceName: string;
  content: Content;
  baseRevision: number;
  /** The content of a request that the server may have applied, but whose response is missing. */
  sentContent?: Content;
  /** The failure of the latest request. It is not written to storage. */
  error?: unknown;
}

type DraftsById = Partial<Record<string, Draft>>;

function logStorageFailure(error: unknown): void {
  console.warn("Failed to access the stored drafts", error);
}

/** One account's drafts, in memory and in device storage. */
export class DraftStore {
  readonly state = createStore(() => ({ drafts: {} as DraftsById, isRestored: false }));
  private latestOperation: Promise<void>;

  constructor(private readonly storage: AccountStorage) {
    this.latestOperation = this.restoreDrafts();
  }

  getDraft<Content>(documentId: string): Draft<Content> | undefined {
    return this.state.getState().drafts[documentId] as Draft<Content> | undefined;
  }

  listDocumentIds(sourceName: string): string[] {
    const { drafts } = this.state.getState();
    return Object.keys(drafts).filter((id) => drafts[id]?.sourceName === sourceName);
  }

  setDraft(documentId: string, draft: Draft): void {
    this.writeDrafts({ ...this.state.getState().drafts, [documentId]: draft });
  }

  /** Does nothing if the draft has been removed. */
  updateDraft(documentId: string, changes: Partial<Draft>): void {
    const draft = this.getDraft(documentId);
    if (draft) this.setDraft(documentId, { ...draft, ...changes });
  }

  removeDraft(documentId: string): void {
    const drafts = { ...this.state.getState().drafts };
    delete drafts[documentId];
    this.writeDrafts(drafts);
  }

  /** Resolves when the stored drafts have been read and every change has been written. */
  waitForStorage(): Promise<void> {
    return this.latestOperation;
  }

  private async restoreDrafts(): Promise<void> {
    const drafts = await this.storage.read<DraftsById>(STORAGE_KEY).catch(logStorageFailure);
    this.state.setState({ drafts: drafts ?? {}, isRestored: true });
  }

  private writeDrafts(drafts: DraftsById): void {
    // An earlier write would overwrite the drafts of the previous launch.
    if (!this.state.getState().isRestored) return;
    this.state.setState({ drafts });
    const entries = Object.entries(drafts).map(([id, draft]) => [
      id,
      { ...draft, error: undefined },
    ]);
    this.latestOperation = this.storage
      .write(STORAGE_KEY, Object.fromEntries(entries))
      .catch(logStorageFailure);
  }
}
