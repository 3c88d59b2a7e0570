import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Interview, InterviewQuestion } from "@/api/interviews";
import { EndInterviewButton } from "@/components/interviews/session/EndInterviewButton";
import { Screen } from "@/components/ui";

export interface StageProps {
  interview: Interview;
  question: InterviewQuestion;
}

interface StageLayoutProps extends StageProps {
  /** True while an answer is being recorded or sent, which ending the interview would lose. */
  isBusy?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The header and question counter that every stage of an answer shares. */
export function StageLayout({
  interview,
  question,
  isBusy = false,
  footer,
  children,
}: StageLayoutProps) {
  const { t } = useTranslation();
  const { questionCount } = interview;
  return (
    <Screen
      title={t("interviews.questionNumber", { number: question.index + 1, total: questionCount })}
      actions={<EndInterviewButton interview={interview} isDisabled={isBusy} />}
      footer={footer}
    >
      <View aria-hidden className="flex-row gap-1">
        {Array.from({ length: questionCount }, (_, index) => (
          <View
            key={index}
            className={clsx(
              "h-1 flex-1 rounded-full",
              index <= question.index ? "bg-accent" : "bg-surface",
            )}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}
