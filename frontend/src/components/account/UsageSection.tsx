import { useTranslation } from "react-i18next";

import type { Usage } from "@/api/billing";
import { Card, Meter, Section } from "@/components/ui";
import { COUNTERS } from "@/constants/billing";
import { useFormatters } from "@/hooks/useFormatters";

export function UsageSection({ usage }: { usage: Usage }) {
  const { t } = useTranslation();
  const { formatResetDate } = useFormatters();

  return (
    <Section
      title={t("account.usage.title")}
      description={t("account.usage.resetDate", { date: formatResetDate(usage.resetDate) })}
    >
      <Card>
        {COUNTERS.map((counter) => {
          const { used, limit } = usage.counters[counter];
          return (
            <Meter
              key={counter}
              label={t(`billing.counters.${counter}`)}
              // After a change to a lower tier, `used` can exceed `limit`.
              value={Math.min(used, limit)}
              max={limit}
              valueLabel={t("account.usage.value", { used, limit })}
              tone={used >= limit ? "warning" : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}
