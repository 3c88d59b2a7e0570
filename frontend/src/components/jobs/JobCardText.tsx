import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DocumentText, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

interface JobCardTextProps {
  title: string;
  /** Truncates to two lines, for a row with a fixed height. */
  isTruncated?: boolean;
  company: string;
  date: string;
  /** Follows the date. */
  trailing?: ReactNode;
}

export function JobCardText({
  title,
  isTruncated = false,
  company,
  date,
  trailing,
}: JobCardTextProps) {
  const { formatShortDate } = useFormatters();
  return (
    <View className="flex-1 items-start gap-0.5">
      <DocumentText
        variant="button"
        numberOfLines={isTruncated ? 1 : undefined}
        className="max-w-full"
      >
        {title}
      </DocumentText>
      <View
        className={clsx("max-w-full flex-row items-center gap-x-2", !isTruncated && "flex-wrap")}
      >
        <DocumentText variant="small" tone="secondary" numberOfLines={1} className="shrink">
          {company}
        </DocumentText>
        <Text variant="small" tone="hint" className="shrink-0">
          {formatShortDate(date)}
        </Text>
        {trailing}
      </View>
    </View>
  );
}
