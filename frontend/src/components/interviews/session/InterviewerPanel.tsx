import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { InterviewerAvatar } from "@/components/interviews/session/InterviewerAvatar";
import type { StageProps } from "@/components/interviews/session/StageLayout";
import { DocumentText, Text } from "@/components/ui";

const COMPACT_WINDOW_HEIGHT = 700;
const LONG_QUESTION_LENGTH = 150;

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
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT || question.text.length > LONG_QUESTION_LENGTH;
  return (
    <View className="grow items-center justify-center gap-row">
      <View className={isCompact ? "max-w-full flex-row items-center gap-2" : "items-center gap-4"}>
        <InterviewerAvatar
          size={isCompact ? 48 : 128}
          isActive={activity === "speaking" || activity === "analysing"}
        />
        <Text variant="label" tone="accent" align="center" className="shrink">
          {t(`interviews.session.activities.${activity}`)}
        </Text>
      </View>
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
