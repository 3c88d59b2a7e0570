import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ParserRisk } from "@/api/cvs";
import { Banner, Card, IconCircle, type IconName, Text } from "@/components/ui";

const RISK_ICONS: Record<ParserRisk, IconName> = {
  columns: "newspaper-outline",
  tables: "grid-outline",
  images: "image-outline",
  headers_footers: "browsers-outline",
  text_boxes: "scan-outline",
};

export function ParserRiskList({ risks }: { risks: readonly ParserRisk[] }) {
  const { t } = useTranslation();
  if (risks.length === 0) return <Banner tone="success" message={t("cvs.noRisks")} />;
  return (
    <Card>
      {risks.map((risk) => (
        <View key={risk} accessible className="flex-row gap-row">
          <IconCircle name={RISK_ICONS[risk]} tone="warning" />
          <View className="flex-1 gap-0.5 pt-1">
            <Text variant="bodyStrong">{t(`cvs.risks.${risk}.title`)}</Text>
            <Text variant="small" tone="tertiary">
              {t(`cvs.risks.${risk}.explanation`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
