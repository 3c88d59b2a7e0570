import { useTranslation } from "react-i18next";

import { QueryStateScreen } from "@/components/ui";
import { useCoverLetterQuery } from "@/queries/coverLetters";
import { getExistingData } from "@/utils/queryData";

import { LetterEditor } from "./LetterEditor";

export function LetterScreen({ letterId }: { letterId: string }) {
  const { t } = useTranslation();
  const letterQuery = useCoverLetterQuery(letterId);
  const letter = getExistingData(letterQuery);
  if (letter) return <LetterEditor savedLetter={letter} />;
  return <QueryStateScreen title={t("letters.title")} query={letterQuery} />;
}
