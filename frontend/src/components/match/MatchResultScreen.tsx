import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ParserRiskList } from "@/components/cvs/ParserRiskList";
import { Button, QueryView, Screen, Section } from "@/components/ui";
import { useMatchQuery } from "@/queries/matches";
import { getExistingData } from "@/utils/queryData";

import { KeywordSections } from "./KeywordSections";
import { MatchShortcuts } from "./MatchShortcuts";
import { MatchSummary } from "./MatchSummary";

export function MatchResultScreen({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const matchQuery = useMatchQuery(matchId);
  return (
    <Screen
      title={t("match.result.title")}
      footer={
        getExistingData(matchQuery) && (
          <Button
            label={t("tailoring.create")}
            icon="sparkles"
            onPress={() => router.push({ pathname: "/tailor", params: { matchId } })}
          />
        )
      }
    >
      <QueryView query={matchQuery}>
        {(match) => (
          <>
            <MatchSummary match={match} />
            <KeywordSections match={match} />
            <Section title={t("match.result.risks")}>
              <ParserRiskList risks={match.parserRisks} />
            </Section>
            <MatchShortcuts match={match} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
