import { View } from "react-native";

import { AlignedText } from "./AlignedText";
import { CompanyAvatar } from "./CompanyAvatar";
import { type Metadata, MetadataItem } from "./MetadataItem";

interface JobHeadingProps {
  title: string;
  company: string;
  metadata: Metadata[];
}

export function JobHeading({ title, company, metadata }: JobHeadingProps) {
  return (
    <View className="gap-row">
      <View className="flex-row items-center gap-4">
        <CompanyAvatar company={company} isLarge />
        <View className="flex-1 items-start gap-0.5">
          <AlignedText accessibilityRole="header" variant="section" className="max-w-full">
            {title}
          </AlignedText>
          <AlignedText tone="secondary" className="max-w-full">
            {company}
          </AlignedText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {metadata.map((item) => (
          <MetadataItem key={item.icon} {...item} />
        ))}
      </View>
    </View>
  );
}
