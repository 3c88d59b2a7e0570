import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { updateUser, type UserChanges } from "@/api/users";
import type { Account } from "@/context/account";
import { type LanguageChoice, useLanguageSetting } from "@/context/LanguageContext";
import { useAccount, useSession } from "@/context/SessionContext";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getDeviceLanguage } from "@/locales/languages";
import { userQueryKeys, userQueryOptions } from "@/queries/users";

const PENDING_CHOICE_KEY = "language/pendingChoice";

/** Mutations of one scope run in order, so an older language cannot overwrite a newer one. */
const SYNC_SCOPE = { id: "language" };

interface PendingChoice {
  choice: LanguageChoice;
}

function readPendingChoice({ storage }: Account): Promise<PendingChoice | null> {
  return storage.read<PendingChoice>(PENDING_CHOICE_KEY);
}

async function saveUser({ queryClient }: Account, changes: UserChanges): Promise<void> {
  queryClient.setQueryData(userQueryKeys.current(), await updateUser(changes));
}

async function sendPendingChoice(account: Account): Promise<void> {
  const pending = await readPendingChoice(account);
  if (!pending) return;
  await saveUser(account, {
    language: pending.choice ?? getDeviceLanguage(),
    hasChosenLanguage: pending.choice !== null,
  });
  // The user may have chosen again during the request.
  if ((await readPendingChoice(account))?.choice === pending.choice) {
    await account.storage.remove(PENDING_CHOICE_KEY);
  }
}

function useSendChoiceMutation() {
  const account = useAccount();
  return useMutation({ scope: SYNC_SCOPE, mutationFn: () => sendPendingChoice(account) });
}

/** Applies a choice at once, also offline. It stays pending until the server has stored it. */
export function useChooseLanguageMutation() {
  const { storage } = useAccount();
  const { saveChoice } = useLanguageSetting();
  const sendChoice = useSendChoiceMutation();
  return useMutation({
    mutationFn: async (choice: LanguageChoice) => {
      await storage.write(PENDING_CHOICE_KEY, { choice });
      await saveChoice(choice);
    },
    onSuccess: () => sendChoice.mutate(),
  });
}

/** Applies the user's stored choice. A new user keeps the language that they signed up in. */
function useAdoptChoiceMutation() {
  const account = useAccount();
  const { isNewUser } = useSession();
  const { choice, deviceLanguage, saveChoice } = useLanguageSetting();
  const chooseLanguage = useChooseLanguageMutation();

  async function adoptChoice(): Promise<void> {
    if (isNewUser && choice) return chooseLanguage.mutateAsync(choice);
    const user = await account.queryClient.fetchQuery(userQueryOptions);
    if (await readPendingChoice(account)) return;
    await saveChoice(user.hasChosenLanguage ? user.language : null);
    if (!user.hasChosenLanguage && user.language !== deviceLanguage) {
      await saveUser(account, { language: deviceLanguage });
    }
  }

  return useMutation({ scope: SYNC_SCOPE, mutationFn: adoptChoice });
}

/**
 * Sends a pending choice on launch, resume and reconnect. Another device's choice is applied only
 * on launch and sign-in, because its reload would interrupt a form or a recording.
 */
export function useLanguageSync(): void {
  const { mutate: adoptChoice } = useAdoptChoiceMutation();
  const { mutate: sendChoice } = useSendChoiceMutation();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => adoptChoice(), [adoptChoice]);

  useEffect(() => {
    if (isOnline && isForeground) sendChoice();
  }, [sendChoice, isOnline, isForeground]);
}
