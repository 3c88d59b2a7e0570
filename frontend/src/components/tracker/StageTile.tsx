import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Stage } from "@/api/applications";
import { Icon, Text } from "@/components/ui";

import { STAGE_STYLES } from "./stages";

interface StageTileProps {
  stage: Stage;
  isSelected: boolean;
  maxFontScale?: number;
}

export function StageTile({ stage, isSelected, maxFontScale = 2 }: StageTileProps) {
  const { t } = useTranslation();
  const { icon, tone } = STAGE_STYLES[stage];
  return (
    <View
      className={clsx(
        "grow items-center justify-center gap-0.5 rounded-card border p-1",
        isSelected ? "border-accent bg-accent-soft" : "border-transparent bg-surface-icon",
      )}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : icon}
        size={18}
        tone={isSelected ? "accent" : tone}
      />
      <Text
        variant="captionStrong"
        tone={isSelected ? "primary" : "secondary"}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
      >
        {t(`tracker.stages.${stage}`)}
      </Text>
    </View>
  );
}
