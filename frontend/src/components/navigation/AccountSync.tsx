import { useCoverLetterSync } from "@/queries/coverLetterSync";
import { useCvDraftSync } from "@/queries/cvDrafts";
import { useCvSync } from "@/queries/cvSync";
import { useEventConnection } from "@/queries/events";
import { useInterviewEvents } from "@/queries/interviews";
import { useReceiptSync } from "@/queries/receipts";

/** Runs the background work that lasts while an account is signed in. */
export function AccountSync() {
  useEventConnection();
  useReceiptSync();
  useCvSync();
  useCvDraftSync();
  useCoverLetterSync();
  useInterviewEvents();
  return null;
}
