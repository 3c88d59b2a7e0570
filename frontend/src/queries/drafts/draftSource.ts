import type { QueryClient, QueryKey } from "@tanstack/react-query";

export interface RevisionedDocument {
  id: string;
  revision: number;
}

/** Connects one document type to autosave. `Content` is the editable subset of its fields. */
export interface DraftSource<Document extends RevisionedDocument, Content> {
  /** Stored with each draft, so it must not change. */
  name: string;
  selectContent(document: Document): Content;
  fetchDocument(documentId: string): Promise<Document>;
  /** Must reject a stale `baseRevision` with `edit_conflict`, unless `content` is already saved. */
  saveContent(documentId: string, content: Content, baseRevision: number): Promise<Document>;
  getQueryKey(documentId: string): QueryKey;
  cacheDocument(queryClient: QueryClient, document: Document): void;
}
