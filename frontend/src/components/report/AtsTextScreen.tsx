import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ParserRiskList } from "@/components/cvs/ParserRiskList";
import { Button, List, QueryView, Screen, Text } from "@/components/ui";
import { useCvQuery } from "@/queries/cvs";

import { ExtractedSection } from "./ExtractedSection";

export function AtsTextScreen({ cvId }: { cvId: string }) {
  const { t } = useTranslation();
  const cvQuery = useCvQuery(cvId);
  return (
    <Screen
      title={t("report.atsText.title")}
      isScrollable={false}
      footer={
        cvQuery.data && (
          <Button
            label={t("report.actions.edit")}
            icon="create-outline"
            onPress={() => router.push(`/cv/${cvId}/edit`)}
          />
        )
      }
    >
      <QueryView query={cvQuery}>
        {(cv) => (
          <List
            data={cv.sections}
            keyExtractor={(section) => section.id}
            renderItem={({ item }) => <ExtractedSection section={item} language={cv.language} />}
            onRefresh={cvQuery.refetch}
            ListHeaderComponent={
              <View className="gap-4">
                <Text tone="tertiary">{t("report.atsText.introduction")}</Text>
                <ParserRiskList risks={cv.parserRisks} />
              </View>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
