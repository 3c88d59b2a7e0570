import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/ui";

import { STAGE_STYLES } from "../stages";
import type { HeaderRow } from "./boardLayout";

interface StageBarProps {
  headers: HeaderRow[];
  onSelect: (header: HeaderRow) => void;
}

export function StageBar({ headers, onSelect }: StageBarProps) {
  const { t } = useTranslation();
  return (
    <View className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter"
      >
        {headers.map((header) => {
          const stage = t(`tracker.stages.${header.stage}`);
          return (
            <Chip
              key={header.key}
              label={t("tracker.stageTotal", { stage, total: header.cardCount })}
              accessibilityLabel={t("tracker.stageSummary", { stage, count: header.cardCount })}
              tone={header.cardCount > 0 ? STAGE_STYLES[header.stage].tone : "neutral"}
              onPress={() => onSelect(header)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}
