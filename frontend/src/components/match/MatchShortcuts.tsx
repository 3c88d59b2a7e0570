import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { MatchResult } from "@/api/matches";
import { ListRow, Section } from "@/components/ui";

interface MatchShortcutsProps {
  match: Pick<MatchResult, "cvId" | "jobDescriptionId" | "title" | "company">;
}

export function MatchShortcuts({ match }: MatchShortcutsProps) {
  const { t } = useTranslation();
  const { cvId, jobDescriptionId, title, company } = match;

  function openPrefilledForm(pathname: string, params: Record<string, string> = {}) {
    router.push({ pathname, params: { cvId, jobDescriptionId, ...params } });
  }

  return (
    <Section title={t("match.shortcuts.title")}>
      <ListRow
        icon="mail-outline"
        title={t("match.shortcuts.letter")}
        onPress={() => openPrefilledForm("/letter/new")}
      />
      <ListRow
        icon="mic-outline"
        title={t("match.shortcuts.interview")}
        onPress={() => openPrefilledForm("/interview/new", { role: title })}
      />
      <ListRow
        icon="albums-outline"
        title={t("match.shortcuts.tracker")}
        onPress={() => openPrefilledForm("/application/new", { title, company })}
      />
    </Section>
  );
}
