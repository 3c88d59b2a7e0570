import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, Section, SectionTitle, Text } from "@/components/ui";

interface KeywordChecklistProps {
  keywords: string[];
  confirmedKeywords: string[];
  onChange(confirmedKeywords: string[]): void;
}

export function KeywordChecklist({ keywords, confirmedKeywords, onChange }: KeywordChecklistProps) {
  const { t } = useTranslation();
  if (keywords.length === 0) {
    return (
      <SectionTitle
        title={t("tailoring.covered.title")}
        description={t("tailoring.covered.description")}
      />
    );
  }
  return (
    <Section
      title={t("tailoring.keywords.title")}
      description={t("tailoring.keywords.description")}
    >
      <View className="flex-row flex-wrap gap-2">
        {keywords.map((keyword) => {
          const isConfirmed = confirmedKeywords.includes(keyword);
          const otherKeywords = confirmedKeywords.filter((other) => other !== keyword);
          return (
            <Chip
              key={keyword}
              accessibilityRole="checkbox"
              label={keyword}
              icon={isConfirmed ? "checkmark" : "add"}
              isSelected={isConfirmed}
              onPress={() => onChange(isConfirmed ? otherKeywords : [...otherKeywords, keyword])}
            />
          );
        })}
      </View>
      <Text variant="caption" tone="hint">
        {t("tailoring.keywords.selection", {
          selected: confirmedKeywords.length,
          total: keywords.length,
        })}
      </Text>
    </Section>
  );
}
