import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tailoring } from "@/api/tailoring";
import { DocumentText, Icon, ScoreRing } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function MatchComparison({ tailoring }: { tailoring: Tailoring }) {
  const { t } = useTranslation();
  const { matchPercentBefore: before, matchPercentAfter: after, jobTitle, company } = tailoring;
  useAnnouncement(t("tailoring.match.announcement", { before, after }));
  return (
    <View className="gap-4">
      <View className="flex-row items-center justify-center gap-2">
        <ScoreRing
          score={before}
          unit="percent"
          size={100}
          label={t("tailoring.match.beforeLabel")}
          caption={t("tailoring.match.before")}
        />
        <Icon name="arrow-forward" tone="hint" />
        <ScoreRing
          score={after}
          unit="percent"
          size={144}
          label={t("tailoring.match.after")}
          caption={t("tailoring.match.after")}
        />
      </View>
      <View className="gap-1">
        {jobTitle !== "" && (
          <DocumentText accessibilityRole="header" variant="section" align="center">
            {jobTitle}
          </DocumentText>
        )}
        {company !== "" && (
          <DocumentText variant="small" tone="tertiary" align="center">
            {company}
          </DocumentText>
        )}
      </View>
    </View>
  );
}
