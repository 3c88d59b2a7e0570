import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { CoverLetter } from "@/api/coverLetters";
import { ListRow, Section } from "@/components/ui";

/** Links to the forms that follow a letter, prefilled with its job and documents. */
export function LetterShortcuts({ letter }: { letter: CoverLetter }) {
  const { t } = useTranslation();
  const { id: coverLetterId, jobTitle: title, company, jobDescriptionId } = letter;
  const linkedIds = { cvId: letter.cvId ?? undefined, jobDescriptionId };
  const applicationParams = { ...linkedIds, coverLetterId, title, company };
  return (
    <Section title={t("match.shortcuts.title")}>
      <ListRow
        icon="albums-outline"
        title={t("match.shortcuts.tracker")}
        onPress={() => router.push({ pathname: "/application/new", params: applicationParams })}
      />
      <ListRow
        icon="mic-outline"
        title={t("match.shortcuts.interview")}
        onPress={() =>
          router.push({ pathname: "/interview/new", params: { ...linkedIds, role: title } })
        }
      />
    </Section>
  );
}
