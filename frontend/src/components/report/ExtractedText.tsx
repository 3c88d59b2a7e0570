import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Cv } from "@/api/cvs";
import { ParserRiskList } from "@/components/cvs/ParserRiskList";
import { List, Text } from "@/components/ui";
import { useEditedCv } from "@/queries/cvDrafts";

import { ExtractedSection } from "./ExtractedSection";

export function ExtractedText({ cv, onRefresh }: { cv: Cv; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const { sections } = useEditedCv(cv);
  return (
    <List
      data={sections}
      keyExtractor={(section) => section.id}
      renderItem={({ item }) => <ExtractedSection section={item} language={cv.language} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View className="gap-4">
          <Text tone="tertiary">{t("report.atsText.introduction")}</Text>
          <ParserRiskList risks={cv.parserRisks} />
        </View>
      }
    />
  );
}
