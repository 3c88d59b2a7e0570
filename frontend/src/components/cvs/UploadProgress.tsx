import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DocumentText, Icon, ProgressRing, RingValue, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

import { UploadStep } from "./UploadStep";

const STEPS = ["uploading", "parsing", "scoring"] as const;

interface UploadProgressProps {
  fileName: string;
  stage: (typeof STEPS)[number] | "ready";
  uploadedFraction: number;
}

function getStepState(stepIndex: number, activeIndex: number) {
  if (stepIndex === activeIndex) return "active";
  return stepIndex < activeIndex ? "complete" : "pending";
}

export function UploadProgress({ fileName, stage, uploadedFraction }: UploadProgressProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isCompact = useIsShortWindow();
  const activeIndex = stage === "ready" ? STEPS.length : STEPS.indexOf(stage);
  const fraction = (stage === "uploading" ? uploadedFraction : activeIndex) / STEPS.length;
  useAnnouncement(stage === "ready" ? null : t(`cvs.upload.steps.${stage}`));

  return (
    <View className={clsx("grow justify-center", isCompact ? "gap-5" : "gap-8")}>
      <ProgressRing
        fraction={fraction}
        size={isCompact ? 170 : 220}
        label={t("cvs.upload.progress")}
      >
        <Icon name="document-text-outline" size={isCompact ? 32 : 44} tone="accent" />
        <RingValue
          text={formatPercent(Math.round(fraction * 100))}
          fontSize={isCompact ? 32 : 40}
        />
      </ProgressRing>
      <View className="gap-1">
        <DocumentText variant="heading" align="center" numberOfLines={2}>
          {fileName}
        </DocumentText>
        <Text variant="small" tone="tertiary" align="center">
          {t("cvs.upload.duration")}
        </Text>
      </View>
      <View className="gap-2">
        {STEPS.map((step, index) => (
          <UploadStep
            key={step}
            label={t(`cvs.upload.steps.${step}`)}
            state={getStepState(index, activeIndex)}
          />
        ))}
      </View>
    </View>
  );
}
