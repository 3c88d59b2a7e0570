import type { TFunction } from "i18next";

import type { Stage } from "@/api/applications";
import type { IconName, Option, StatusTone } from "@/components/ui";
import { STAGES } from "@/constants/tracker";

export const STAGE_STYLES: Record<Stage, { icon: IconName; tone: StatusTone }> = {
  applied: { icon: "paper-plane-outline", tone: "info" },
  screening: { icon: "call-outline", tone: "warning" },
  interview: { icon: "people-outline", tone: "accent" },
  offer: { icon: "trophy-outline", tone: "success" },
  rejected: { icon: "close-circle-outline", tone: "danger" },
  withdrawn: { icon: "remove-circle-outline", tone: "neutral" },
};

export function getStageOptions(t: TFunction): Option<Stage>[] {
  return STAGES.map((stage) => ({
    value: stage,
    label: t(`tracker.stages.${stage}`),
    icon: STAGE_STYLES[stage].icon,
  }));
}
