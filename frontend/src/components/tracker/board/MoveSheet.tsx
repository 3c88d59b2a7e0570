import { useTranslation } from "react-i18next";

import type { Application, Stage } from "@/api/applications";
import { OptionSheet, useToast } from "@/components/ui";
import { useApplicationActions } from "@/queries/applications";

import { getStageOptions } from "../stages";

/** The tap alternative to a drag. */
export function MoveSheet({
  application,
  onClose,
}: {
  application: Application;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { updateApplication } = useApplicationActions();

  function moveApplication(stage: Stage) {
    if (stage === application.stage) return;
    updateApplication(application, { stage });
    showToast({ message: t("tracker.move.done", { stage: t(`tracker.stages.${stage}`) }) });
  }

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t("tracker.move.title")}
      options={getStageOptions(t)}
      value={application.stage}
      onChange={moveApplication}
    />
  );
}
