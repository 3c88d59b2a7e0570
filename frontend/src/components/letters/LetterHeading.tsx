import { View } from "react-native";

import type { CoverLetter } from "@/api/coverLetters";
import { Text } from "@/components/ui";

export function LetterHeading({ letter }: { letter: CoverLetter }) {
  const [title, subtitle] = [letter.jobTitle, letter.company].filter(Boolean);
  if (!title) return null;
  return (
    <View className="gap-0.5">
      <Text accessibilityRole="header" variant="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="tertiary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
