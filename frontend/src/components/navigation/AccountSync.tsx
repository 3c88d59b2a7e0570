import { useCoverLetterSync } from "@/queries/coverLetterSync";
import { useCvSync } from "@/queries/cvSync";
import { useEventConnection } from "@/queries/events";
import { useInterviewEvents } from "@/queries/interviews";
import { useReceiptSync } from "@/queries/receipts";

/** Runs the background work that lasts while an account is signed in. */
export function AccountSync() {
  useEventConnection();
  useReceiptSync();
  useCvSync();
  useCoverLetterSync();
  useInterviewEvents();
  return null;
}
