import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { hasErrorCode } from "@/api/errors";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";

import type { DraftSource, RevisionedDocument } from "./draftSource";
import type { Draft } from "./draftStore";
import { useAutosaver, useDraftStore } from "./useAutosaver";

export type DraftStatus = "saved" | "saving" | "offline" | "failed" | "conflict";

export interface DocumentDraft<Document, Content> {
  /** The document with its unsaved edits applied. */
  document: Document;
  /** The server's version; in a conflict, that of the other device. */
  savedDocument: Document;
  /** False until the stored drafts have been read. `edit` is ignored until then. */
  isRestored: boolean;
  status: DraftStatus;
  error: unknown;
  edit(update: (content: Content) => Content): void;
  /** Sends the unsaved edits now, and returns the saved document. */
  flush(): Promise<Document>;
  discard(): void;
  resolveConflict(keptVersion: "local" | "remote"): Promise<void>;
}

function getStatus(draft: Draft | undefined, isOnline: boolean): DraftStatus {
  if (!draft) return "saved";
  if (hasErrorCode(draft.error, "edit_conflict")) return "conflict";
  if (!isOnline || hasErrorCode(draft.error, "offline")) return "offline";
  return draft.error ? "failed" : "saving";
}

export function useDraft<Document extends RevisionedDocument, Content>(
  source: DraftSource<Document, Content>,
  loadedDocument: Document,
): DocumentDraft<Document, Content> {
  const { id } = loadedDocument;
  const store = useDraftStore();
  const autosaver = useAutosaver(source);
  const isOnline = useIsOnline();
  const isRestored = useStore(store.state, (state) => state.isRestored);
  const draft = useStore(store.state, (state) => state.drafts[id]);
  const content = draft?.content as Content | undefined;

  // After a save, the parent passes the new document one render later than the draft is removed.
  // Reading the cache here keeps the previous text from reappearing in that render.
  const { data: savedDocument = loadedDocument } = useQuery({
    queryKey: source.getQueryKey(id),
    queryFn: () => source.fetchDocument(id),
    enabled: false,
  });
  const document = useMemo(() => ({ ...savedDocument, ...content }), [savedDocument, content]);
  const edit = useCallback(
    (update: (content: Content) => Content) => autosaver.editContent(id, update),
    [autosaver, id],
  );

  return {
    document,
    savedDocument,
    isRestored,
    status: getStatus(draft, isOnline),
    error: draft?.error,
    edit,
    async flush() {
      await autosaver.flushDraft(id);
      return autosaver.getSavedDocument(id) ?? savedDocument;
    },
    discard: () => store.removeDraft(id),
    resolveConflict: (keptVersion) => autosaver.resolveConflict(id, keptVersion),
  };
}

/** Sends the drafts of `source` at launch, on reconnection, and when the app is left or resumed. */
export function useDraftSync<Document extends RevisionedDocument, Content>(
  source: DraftSource<Document, Content>,
): void {
  const autosaver = useAutosaver(source);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    autosaver.start();
    return () => autosaver.stop();
  }, [autosaver]);

  useEffect(() => {
    if (isOnline) void autosaver.flushAllDrafts();
  }, [autosaver, isOnline, isForeground]);
}

export function useHasUnsavedDrafts(): boolean {
  return useStore(useDraftStore().state, ({ drafts }) => Object.keys(drafts).length > 0);
}
