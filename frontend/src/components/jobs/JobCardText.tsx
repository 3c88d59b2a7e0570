import { clsx } from "clsx";
import { differenceInMonths } from "date-fns/differenceInMonths";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

import { AlignedText } from "./AlignedText";

const MAX_MONTHS_WITHOUT_YEAR = 6;

function needsYear(date: string): boolean {
  return differenceInMonths(new Date(), date) > MAX_MONTHS_WITHOUT_YEAR;
}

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
  const { formatDate, formatShortDate } = useFormatters();
  return (
    <View className="flex-1 items-start gap-0.5">
      <AlignedText
        variant="button"
        numberOfLines={isTruncated ? 1 : undefined}
        className="max-w-full"
      >
        {title}
      </AlignedText>
      <View
        className={clsx("max-w-full flex-row items-center gap-x-2", !isTruncated && "flex-wrap")}
      >
        <AlignedText variant="small" tone="secondary" numberOfLines={1} className="shrink">
          {company}
        </AlignedText>
        <Text variant="small" tone="hint" className="shrink-0">
          {needsYear(date) ? formatDate(date) : formatShortDate(date)}
        </Text>
        {trailing}
      </View>
    </View>
  );
}
