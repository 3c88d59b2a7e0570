import { useWindowDimensions, View } from "react-native";

import { CompanyAvatar } from "@/components/jobs/CompanyAvatar";
import { DocumentText, Icon, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

/** In a narrower window, at the default text size, the title needs the avatar's width. */
const MIN_WIDTH_WITH_AVATAR = 350;

export interface CardSummaryProps {
  title: string;
  company: string;
  stageDate: string;
  isUnsynced?: boolean;
}

export function CardSummary({ title, company, stageDate, isUnsynced = false }: CardSummaryProps) {
  const { formatShortDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-1 flex-row items-center gap-row ps-4">
      {width / fontScale >= MIN_WIDTH_WITH_AVATAR && <CompanyAvatar company={company} />}
      <View className="flex-1 items-start gap-0.5">
        <DocumentText variant="button" numberOfLines={1} className="max-w-full">
          {title}
        </DocumentText>
        <View className="max-w-full flex-row items-center gap-2">
          <DocumentText variant="small" tone="secondary" numberOfLines={1} className="shrink">
            {company}
          </DocumentText>
          <Text variant="small" tone="hint" className="shrink-0">
            {formatShortDate(stageDate)}
          </Text>
          {isUnsynced && <Icon name="cloud-upload-outline" size={16} tone="warning" />}
        </View>
      </View>
    </View>
  );
}
