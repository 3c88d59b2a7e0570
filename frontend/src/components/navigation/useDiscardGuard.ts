import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/ui";
import { navigateBack } from "@/utils/navigation";

/** `closeScreen` goes back, or replaces the screen with `href`. Only its first call has an effect. */
export function useCloseScreen() {
  const hasClosed = useRef(false);

  function closeScreen(href?: string): void {
    if (hasClosed.current) return;
    hasClosed.current = true;
    if (href) router.replace(href);
    else navigateBack();
  }

  return { closeScreen, isClosing: () => hasClosed.current };
}

/** Asks for confirmation before a screen with unsaved changes closes, unless `isClosing()`. */
export function useDiscardGuard(hasUnsavedChanges: boolean, isClosing: () => boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();

  function confirmDiscard() {
    return confirm({
      title: t("tracker.discard.title"),
      message: t("tracker.discard.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("tracker.discard.cancel"),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosing() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
