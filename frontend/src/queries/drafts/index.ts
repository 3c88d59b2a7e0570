export { useDraft, useDraftSync, useHasUnsavedDrafts } from "./hooks";
export { useAutosaver } from "./useAutosaver";

export type { DraftSource } from "./draftSource";
export type { DocumentDraft, DraftStatus } from "./hooks";
