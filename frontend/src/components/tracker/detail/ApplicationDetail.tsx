import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { Application } from "@/api/applications";
import { useCloseScreen, useDiscardGuard } from "@/components/navigation/useDiscardGuard";
import { Banner, Button, IconButton, Screen, TextField, useToast } from "@/components/ui";
import { MAX_NOTES_LENGTH } from "@/constants/tracker";
import { useApplicationActions } from "@/queries/applications";

import { StagePicker } from "../StagePicker";
import { SyncProblemBanner } from "../SyncProblemBanner";
import { ApplicationHeading } from "./ApplicationHeading";
import { DeleteApplicationButton } from "./DeleteApplicationButton";
import { LinkedDocuments } from "./LinkedDocuments";
import { StageHistory } from "./StageHistory";

interface ApplicationDetailProps {
  application: Application;
  /** True when `application` is no longer in the tracker. */
  isMissing: boolean;
  onRefresh: () => Promise<unknown>;
}

export function ApplicationDetail({ application, isMissing, onRefresh }: ApplicationDetailProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { updateApplication } = useApplicationActions();
  const { closeScreen, isClosing } = useCloseScreen();
  const [isDeletedHere, setIsDeletedHere] = useState(false);
  const [draftNotes, setDraftNotes] = useState<string | null>(null);
  const notes = draftNotes ?? application.notes;
  const hasUnsavedNotes = notes !== application.notes;
  const areNotesTooLong = notes.length > MAX_NOTES_LENGTH;
  useDiscardGuard(hasUnsavedNotes, isClosing);

  function saveNotes() {
    updateApplication(application, { notes });
    setDraftNotes(null);
    Keyboard.dismiss();
    showToast({ message: t("tracker.detail.notesSaved") });
  }

  function handleDeleted() {
    setIsDeletedHere(true);
    closeScreen();
  }

  return (
    <Screen
      title={t("tracker.detail.title")}
      onRefresh={onRefresh}
      actions={
        <IconButton
          icon="create-outline"
          label={t("tracker.form.editTitle")}
          onPress={() => router.push(`/application/${application.id}/edit`)}
        />
      }
      footer={
        hasUnsavedNotes && (
          <Button
            label={t("tracker.detail.saveNotes")}
            isDisabled={areNotesTooLong || isMissing}
            onPress={saveNotes}
          />
        )
      }
    >
      <SyncProblemBanner />
      {isMissing && !isDeletedHere && <Banner tone="warning" message={t("errors.not_found")} />}
      <ApplicationHeading application={application} />
      <StagePicker
        value={application.stage}
        onChange={(stage) => updateApplication(application, { stage })}
      />
      <TextField
        label={t("tracker.fields.notes")}
        placeholder={t("tracker.form.notesPlaceholder")}
        multiline
        characterLimit={MAX_NOTES_LENGTH}
        error={areNotesTooLong ? t("ui.tooLong", { limit: MAX_NOTES_LENGTH }) : undefined}
        value={notes}
        onChangeText={(text) => setDraftNotes(text === application.notes ? null : text)}
      />
      <StageHistory application={application} />
      <LinkedDocuments application={application} />
      <DeleteApplicationButton application={application} onDeleted={handleDeleted} />
    </Screen>
  );
}
