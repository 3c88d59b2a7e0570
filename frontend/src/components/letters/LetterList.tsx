import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { CoverLetter } from "@/api/coverLetters";
import { EmptyState, List, ListRow, QueryView } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useCoverLetterListQuery } from "@/queries/coverLetters";

import { getLetterTitle } from "./letterTitle";

function LetterRow({ letter }: { letter: CoverLetter }) {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatters();
  const title = getLetterTitle(letter, t);
  const company = title === letter.company ? "" : letter.company;
  return (
    <ListRow
      icon="mail-outline"
      title={title}
      subtitle={formatDetails([company, formatDate(letter.updatedAt)])}
      onPress={() => router.push(`/letter/${letter.id}`)}
    />
  );
}

export function LetterList() {
  const { t } = useTranslation();
  const letterListQuery = useCoverLetterListQuery();
  return (
    <QueryView query={letterListQuery}>
      {(letters) => (
        <List
          data={letters}
          keyExtractor={(letter) => letter.id}
          renderItem={({ item }) => <LetterRow letter={item} />}
          onRefresh={letterListQuery.refetch}
          ListEmptyComponent={
            <EmptyState
              icon="mail-outline"
              title={t("letters.empty.title")}
              message={t("letters.empty.message")}
            />
          }
        />
      )}
    </QueryView>
  );
}
