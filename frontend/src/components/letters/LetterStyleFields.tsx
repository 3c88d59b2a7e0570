import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverLetter } from "@/api/coverLetters";
import { ChipGroup } from "@/components/ui";
import { LETTER_LENGTHS, LETTER_TONES } from "@/constants/letters";

export type LetterStyle = Pick<CoverLetter, "tone" | "length">;

interface LetterStyleFieldsProps {
  value: LetterStyle;
  onChange: (changes: Partial<LetterStyle>) => void;
}

export function LetterStyleFields({ value, onChange }: LetterStyleFieldsProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <ChipGroup
        label={t("letters.tone")}
        options={LETTER_TONES.map((tone) => ({ value: tone, label: t(`letters.tones.${tone}`) }))}
        value={value.tone}
        onChange={(tone) => onChange({ tone })}
      />
      <ChipGroup
        label={t("letters.length")}
        options={LETTER_LENGTHS.map((length) => ({
          value: length,
          label: t(`letters.lengths.${length}`),
        }))}
        value={value.length}
        onChange={(length) => onChange({ length })}
      />
    </View>
  );
}
