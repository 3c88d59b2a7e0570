import { useApplicationSync } from "@/queries/applications";
import { useCoverLetterSync } from "@/queries/coverLetterSync";
import { useCvDraftSync } from "@/queries/cvDrafts";
import { useCvSync } from "@/queries/cvSync";
import { useEventConnection } from "@/queries/events";
import { useTemplateSync } from "@/queries/exportSettings";
import { useInterviewEvents } from "@/queries/interviews";
import { useLanguageSync } from "@/queries/language";
import { useReceiptSync } from "@/queries/receipts";
import { useShortlistSync } from "@/queries/savedJobs";

/** Runs the background work that lasts while an account is signed in. */
export function AccountSync() {
  useEventConnection();
  useReceiptSync();
  useLanguageSync();
  useCvSync();
  useCvDraftSync();
  useTemplateSync();
  useCoverLetterSync();
  useShortlistSync();
  useApplicationSync();
  useInterviewEvents();
  return null;
}
