import type { QueryClient } from "@tanstack/react-query";

import { hasErrorCode, isTransientError } from "@/api/errors";
import { AUTOSAVE_DELAY_MS } from "@/constants/editor";

import type { DraftSource, RevisionedDocument } from "./draftSource";
import type { Draft, DraftStore } from "./draftStore";

const RETRY_DELAY_MS = 10_000;

/** Sends the drafts of one document type, one request at a time for each document. */
export class Autosaver<Document extends RevisionedDocument, Content> {
  private readonly pendingFlushes = new Map<string, Promise<void>>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly source: DraftSource<Document, Content>,
    private readonly store: DraftStore,
    private readonly queryClient: QueryClient,
  ) {}

  start(): void {
    this.isStopped = false;
  }

  /** Prevents further requests, which would carry the token of the next account. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  getSavedDocument(documentId: string): Document | undefined {
    return this.queryClient.getQueryData<Document>(this.source.getQueryKey(documentId));
  }

  editContent(documentId: string, update: (content: Content) => Content): void {
    const draft = this.store.getDraft<Content>(documentId) ?? this.createDraft(documentId);
    if (!draft) return;
    this.store.setDraft(documentId, { ...draft, content: update(draft.content) });
    this.scheduleFlush(AUTOSAVE_DELAY_MS);
  }

  /** Resolves when the document has no unsaved edit, including those made in the meantime. */
  flushDraft(documentId: string): Promise<void> {
    const pendingFlush =
      this.pendingFlushes.get(documentId) ??
      this.sendUntilSaved(documentId).finally(() => this.pendingFlushes.delete(documentId));
    this.pendingFlushes.set(documentId, pendingFlush);
    return pendingFlush;
  }

  /** Never rejects: each failure becomes the `error` of its draft. */
  async flushAllDrafts(): Promise<void> {
    await this.store.waitForStorage();
    const documentIds = this.store
      .listDocumentIds(this.source.name)
      .filter((id) => !hasErrorCode(this.store.getDraft(id)?.error, "edit_conflict"));
    await Promise.allSettled(documentIds.map((id) => this.flushDraft(id)));
  }

  async resolveConflict(documentId: string, keptVersion: "local" | "remote"): Promise<void> {
    const document = await this.source.fetchDocument(documentId);
    this.source.cacheDocument(this.queryClient, document);
    if (keptVersion === "remote") {
      this.store.removeDraft(documentId);
      return;
    }
    this.store.updateDraft(documentId, { baseRevision: document.revision, error: undefined });
    await this.flushDraft(documentId);
  }

  private createDraft(documentId: string): Draft<Content> | undefined {
    const document = this.getSavedDocument(documentId);
    if (!document) return undefined;
    const content = this.source.selectContent(document);
    return { sourceName: this.source.name, content, baseRevision: document.revision };
  }

  private scheduleFlush(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.flushAllDrafts(), delayMs);
  }

  private async sendUntilSaved(documentId: string): Promise<void> {
    await this.store.waitForStorage();
    let draft = this.store.getDraft<Content>(documentId);
    while (draft && !this.isStopped) {
      try {
        await this.sendDraft(documentId, draft);
      } catch (error) {
        this.recordFailure(documentId, error);
        throw error;
      }
      draft = this.store.getDraft<Content>(documentId);
    }
  }

  private async sendDraft(documentId: string, draft: Draft<Content>): Promise<void> {
    // An unanswered request is repeated first. If the server applied it, newer content with the
    // same baseRevision would conflict with this device's own save.
    const sentContent = draft.sentContent ?? draft.content;
    this.store.updateDraft(documentId, { sentContent });
    await this.store.waitForStorage();

    const document = await this.source.saveContent(documentId, sentContent, draft.baseRevision);
    this.source.cacheDocument(this.queryClient, document);
    if (this.store.getDraft(documentId)?.content === sentContent) {
      this.store.removeDraft(documentId);
      return;
    }
    this.store.updateDraft(documentId, {
      baseRevision: document.revision,
      sentContent: undefined,
      error: undefined,
    });
  }

  private recordFailure(documentId: string, error: unknown): void {
    if (hasErrorCode(error, "not_found", "edit_conflict")) {
      void this.queryClient.invalidateQueries({ queryKey: this.source.getQueryKey(documentId) });
    }
    if (hasErrorCode(error, "not_found")) {
      this.store.removeDraft(documentId);
    } else if (isTransientError(error)) {
      this.store.updateDraft(documentId, { error });
      this.scheduleFlush(RETRY_DELAY_MS);
    } else {
      const draft = this.store.getDraft(documentId);
      this.store.updateDraft(documentId, { error, sentContent: undefined });
      // The server refused older content, and may accept the current one.
      if (draft?.content !== draft?.sentContent) this.scheduleFlush(AUTOSAVE_DELAY_MS);
    }
  }
}
