import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { QueryView, Screen } from "@/components/ui";
import { useCoverLetterQuery } from "@/queries/coverLetters";

import { LetterEditor } from "./LetterEditor";

export function LetterScreen({ letterId }: { letterId: string }) {
  const { t } = useTranslation();
  const letterQuery = useCoverLetterQuery(letterId);
  if (letterQuery.data && !hasErrorCode(letterQuery.error, "not_found")) {
    return <LetterEditor savedLetter={letterQuery.data} />;
  }
  return (
    <Screen title={t("letters.title")}>
      <QueryView query={letterQuery}>{() => null}</QueryView>
    </Screen>
  );
}
