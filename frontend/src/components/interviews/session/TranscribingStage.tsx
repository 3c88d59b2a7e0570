import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { InterviewerPanel } from "@/components/interviews/session/InterviewerPanel";
import { StageLayout, type StageProps } from "@/components/interviews/session/StageLayout";
import { Text } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function TranscribingStage(stage: StageProps) {
  const { t } = useTranslation();
  const message = t("interviews.session.uploading");
  useAnnouncement(message);
  return (
    <StageLayout
      {...stage}
      isBusy
      footer={
        <View accessible accessibilityRole="progressbar" className="items-center gap-2">
          <View className="h-24 w-24 items-center justify-center rounded-full bg-surface">
            <ActivityIndicator size="large" color={colors.accent.text} />
          </View>
          <Text variant="small" tone="tertiary" align="center">
            {message}
          </Text>
        </View>
      }
    >
      <InterviewerPanel {...stage} activity="analysing" />
    </StageLayout>
  );
}
