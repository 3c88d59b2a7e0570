import { useTranslation } from "react-i18next";

import type { Counter } from "@/api/billing";
import { Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUsageQuery } from "@/queries/billing";

function useUsageHint(counter: Counter): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const usage = useUsageQuery().data?.counters[counter];

  if (!isOnline) {
    return t("billing.usage.offline");
  }
  if (!usage) {
    return null;
  }
  if (usage.limit === 0) {
    return t("billing.usage.planRequired");
  }
  // After a change to a lower tier, `used` can exceed `limit`.
  return t(`billing.remaining.${counter}`, { count: Math.max(0, usage.limit - usage.used) });
}

/** Shows how many uses of `counter` remain, or why its action is unavailable. */
export function UsageHint({ counter }: { counter: Counter }) {
  const hint = useUsageHint(counter);

  return (
    <Text variant="caption" tone="tertiary" align="center" className="min-h-4">
      {hint}
    </Text>
  );
}
