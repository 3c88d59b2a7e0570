import { useWindowDimensions, View } from "react-native";

import { CompanyAvatar } from "@/components/jobs/CompanyAvatar";
import { JobCardText } from "@/components/jobs/JobCardText";
import { Icon } from "@/components/ui";

/** In a narrower window, at the default text size, the title needs the avatar's width. */
const MIN_WIDTH_WITH_AVATAR = 350;

export interface CardSummaryProps {
  title: string;
  company: string;
  stageDate: string;
  isUnsynced?: boolean;
}

export function CardSummary({ title, company, stageDate, isUnsynced = false }: CardSummaryProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-1 flex-row items-center gap-row ps-4">
      {width / fontScale >= MIN_WIDTH_WITH_AVATAR && <CompanyAvatar company={company} />}
      <JobCardText
        title={title}
        company={company}
        date={stageDate}
        isTruncated
        trailing={isUnsynced && <Icon name="cloud-upload-outline" size={16} tone="warning" />}
      />
    </View>
  );
}
