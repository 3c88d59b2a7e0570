import type { ReactNode } from "react";
import { View } from "react-native";

import type { CoverLetter } from "@/api/coverLetters";
import { Text } from "@/components/ui";

interface LetterHeadingProps {
  letter: CoverLetter;
  status: ReactNode;
}

export function LetterHeading({ letter, status }: LetterHeadingProps) {
  return (
    <View className="gap-1">
      {letter.jobTitle ? (
        <Text accessibilityRole="header" variant="heading">
          {letter.jobTitle}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-row">
        <Text variant="small" tone="tertiary" numberOfLines={1} className="flex-1">
          {letter.company}
        </Text>
        {status}
      </View>
    </View>
  );
}
