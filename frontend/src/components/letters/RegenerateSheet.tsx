import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverLetter } from "@/api/coverLetters";
import { hasErrorCode } from "@/api/errors";
import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { CvPicker } from "@/components/cvs/CvPicker";
import { Banner, Sheet, useConfirm, useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRegenerateCoverLetterMutation } from "@/queries/coverLetters";

import { type LetterStyle, LetterStyleFields } from "./LetterStyleFields";

interface RegenerateSheetProps {
  letter: CoverLetter;
  /** Saves pending edits, and resolves to the saved letter. */
  flushDraft: () => Promise<CoverLetter>;
  isOpen: boolean;
  onClose: () => void;
}

/** While the sheet is closed, a banner shows the state of a request that it started. */
export function RegenerateSheet({ letter, flushDraft, isOpen, onClose }: RegenerateSheetProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const regeneration = useRegenerateCoverLetterMutation(letter.id);
  const [style, setStyle] = useState<LetterStyle>({ tone: letter.tone, length: letter.length });
  const [replacementCvId, setReplacementCvId] = useState<string | null>(null);
  const cvId = letter.cvId ?? replacementCvId;
  // An HTTP 402 opens the upgrade prompt instead.
  const hasFailed =
    regeneration.isError &&
    !hasErrorCode(regeneration.error, "limit_reached", "entitlement_required");

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t("letters.regenerate.confirmTitle"),
      message: t("letters.regenerate.confirmMessage"),
      confirmLabel: t("letters.regenerate.confirm"),
      isDestructive: true,
    });
  }

  async function regenerateLetter(): Promise<void> {
    const { isEdited, revision } = await flushDraft();
    if (!cvId || (isEdited && !(await confirmReplacement()))) return;
    await regeneration.mutateAsync({ ...style, cvId, baseRevision: revision });
    onClose();
    showToast({ message: t("letters.ready") });
  }

  return (
    <>
      {!isOpen && regeneration.isPending && (
        <Banner tone="accent" icon="sparkles-outline" message={t("letters.regenerate.pending")} />
      )}
      {!isOpen && hasFailed && (
        <Banner tone="danger" message={getErrorMessage(regeneration.error)} />
      )}
      <Sheet isOpen={isOpen} onClose={onClose} title={t("letters.regenerate.title")}>
        {letter.cvId === null && (
          <CvPicker
            value={cvId}
            onChange={setReplacementCvId}
            hint={t("letters.regenerate.cvDeleted")}
          />
        )}
        <View className="pb-row">
          <LetterStyleFields
            value={style}
            onChange={(changes) => setStyle({ ...style, ...changes })}
          />
        </View>
        <MeteredActionButton
          counter="coverLetters"
          isAiAction
          icon="sparkles-outline"
          label={t("letters.regenerate.submit")}
          isDisabled={cvId === null}
          action={regenerateLetter}
          onOpenPlans={onClose}
        />
      </Sheet>
    </>
  );
}
