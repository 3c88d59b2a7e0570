import { useTranslation } from "react-i18next";

import { useConfirm, useErrorToast } from "@/components/ui";
import { useAccount, useSession } from "@/context/SessionContext";
import { useUnsyncedEditCount } from "@/queries/applications";
import { useHasUnsavedDrafts } from "@/queries/drafts";
import { hasUnsentRecordings } from "@/services/RecordingStore";

/** Returns a function that signs out after a confirmation, which lists any unsynced work. */
export function useSignOutRequest(): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const { signOut } = useSession();
  const { storage } = useAccount();
  const editCount = useUnsyncedEditCount();
  const hasDrafts = useHasUnsavedDrafts();

  async function listUnsyncedWork(): Promise<string[]> {
    const descriptions = [
      editCount > 0 && t("account.signOut.trackerEdits", { count: editCount }),
      hasDrafts && t("account.signOut.drafts"),
      (await hasUnsentRecordings(storage)) && t("account.signOut.recordings"),
    ];
    return descriptions.filter((description) => description !== false);
  }

  async function confirmSignOut(): Promise<boolean> {
    const unsyncedWork = await listUnsyncedWork();
    if (unsyncedWork.length === 0) {
      return confirm({
        title: t("account.signOut.title"),
        message: t("account.signOut.message"),
        confirmLabel: t("account.signOut.action"),
      });
    }
    return confirm({
      title: t("account.signOut.unsyncedTitle"),
      message: [t("account.signOut.unsyncedMessage"), ...unsyncedWork].join("\n• "),
      confirmLabel: t("account.signOut.confirm"),
      cancelLabel: t("account.signOut.cancel"),
      isDestructive: true,
    });
  }

  async function requestSignOut(): Promise<void> {
    if (await confirmSignOut()) await signOut();
  }

  return () => void requestSignOut().catch(showError);
}
