import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { InterviewerAvatar } from "@/components/interviews/session/InterviewerAvatar";
import type { StageProps } from "@/components/interviews/session/StageLayout";
import { DocumentText, Text } from "@/components/ui";

const COMPACT_WINDOW_HEIGHT = 700;

interface InterviewerPanelProps extends StageProps {
  activity: "speaking" | "waiting" | "listening" | "analysing";
  children?: ReactNode;
}

export function InterviewerPanel({
  interview,
  question,
  activity,
  children,
}: InterviewerPanelProps) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-4">
      <InterviewerAvatar
        size={isCompact ? 64 : 128}
        isActive={activity === "speaking" || activity === "analysing"}
      />
      <Text variant="label" tone="accent" align="center">
        {t(`interviews.session.activities.${activity}`)}
      </Text>
      <DocumentText
        variant={isCompact ? "heading" : "section"}
        align="center"
        language={interview.language}
      >
        {question.text}
      </DocumentText>
      {children}
    </View>
  );
}
