import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MatchResult } from "@/api/matches";
import { Card, DocumentText, Meter, ScoreRing, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const SKILL_KINDS = ["hard", "soft"] as const;

function countKeywordsByKind({ keywords }: MatchResult) {
  return SKILL_KINDS.map((kind) => {
    const kindKeywords = keywords.filter((keyword) => keyword.kind === kind);
    return {
      kind,
      total: kindKeywords.length,
      matched: kindKeywords.filter((keyword) => keyword.isMatched).length,
    };
  }).filter(({ total }) => total > 0);
}

export function MatchSummary({ match }: { match: MatchResult }) {
  const { t } = useTranslation();
  const jobName = [match.title, match.company].filter(Boolean).join(" · ");
  useAnnouncement(t("match.result.announcement", { percent: match.matchPercent }));

  return (
    <View className="gap-4">
      <ScoreRing
        score={match.matchPercent}
        unit="percent"
        label={t("match.result.score")}
        caption={t("match.result.score")}
      />
      <View className="gap-1 pb-2">
        <Text accessibilityRole="header" variant="section" align="center">
          {t(`match.result.verdicts.${match.grade}`)}
        </Text>
        {jobName !== "" && (
          <DocumentText variant="small" tone="tertiary" align="center">
            {jobName}
          </DocumentText>
        )}
      </View>
      <Card>
        {countKeywordsByKind(match).map(({ kind, matched, total }) => (
          <Meter
            key={kind}
            label={t(`match.result.kinds.${kind}`)}
            value={matched}
            max={total}
            valueLabel={t("match.result.coverage", { matched, total })}
          />
        ))}
        <Text variant="caption" tone="hint">
          {t("match.result.weighting")}
        </Text>
      </Card>
    </View>
  );
}
