import { type Cv, fetchCv, updateCv } from "@/api/cvs";
import { cacheCv, cvQueryKeys } from "@/queries/cvs";
import {
  type DocumentDraft,
  type DraftSource,
  useAutosaver,
  useDraft,
  useDraftSync,
} from "@/queries/drafts";

type CvContent = Pick<Cv, "sections">;

export type CvDraft = DocumentDraft<Cv, CvContent>;

const cvDraftSource: DraftSource<Cv, CvContent> = {
  name: "cvs",
  selectContent: ({ sections }) => ({ sections }),
  fetchDocument: fetchCv,
  saveContent: (cvId, content, baseRevision) => updateCv(cvId, { ...content, baseRevision }),
  getQueryKey: cvQueryKeys.detail,
  cacheDocument: cacheCv,
};

export function useCvDraft(cv: Cv): CvDraft {
  return useDraft(cvDraftSource, cv);
}

/** Returns `cv` with its unsaved edits applied. */
export function useEditedCv(cv: Cv): Cv {
  return useCvDraft(cv).document;
}

/** Returns the function to await before any request in which the server reads a CV's text. */
export function useFlushCvDraft(): (cvId: string) => Promise<void> {
  const autosaver = useAutosaver(cvDraftSource);
  return (cvId) => autosaver.flushDraft(cvId);
}

export function useCvDraftSync(): void {
  useDraftSync(cvDraftSource);
}
