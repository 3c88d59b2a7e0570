import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MatchResult } from "@/api/matches";
import { Chip, Section } from "@/components/ui";

export function KeywordSections({ match }: { match: MatchResult }) {
  const { t } = useTranslation();
  const matchedTerms = match.keywords
    .filter((keyword) => keyword.isMatched)
    .map((keyword) => keyword.term);
  const groups = [
    {
      name: "missing",
      terms: match.missingKeywords,
      icon: "alert-circle-outline",
      tone: "warning",
    },
    { name: "matched", terms: matchedTerms, icon: "checkmark", tone: "success" },
  ] as const;

  return groups
    .filter(({ terms }) => terms.length > 0)
    .map(({ name, terms, icon, tone }) => (
      <Section
        key={name}
        title={t(`match.result.${name}.title`)}
        description={t(`match.result.${name}.description`)}
      >
        <View className="flex-row flex-wrap gap-2">
          {terms.map((term) => (
            <Chip
              key={term}
              label={term}
              icon={icon}
              tone={tone}
              accessibilityLabel={t(`match.result.${name}.label`, { term })}
            />
          ))}
        </View>
      </Section>
    ));
}
