import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Plan } from "@/api/billing";
import { Badge, Icon, Text, Touchable } from "@/components/ui";
import { COUNTERS } from "@/constants/billing";
import type { Offer } from "@/services/billing";

/** The longest text that fits half of a card. */
const MAX_COLUMN_TEXT_LENGTH = 20;

interface PlanCardProps {
  plan: Plan;
  offer: Offer;
  isMonthlyOnly: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function PlanCard({ plan, offer, isMonthlyOnly, isSelected, onPress }: PlanCardProps) {
  const { t } = useTranslation();
  const name = t(`billing.tiers.${plan.tier}`);
  const price = t(`billing.prices.${offer.period}`, { price: offer.price });
  const limits = COUNTERS.map((counter) =>
    t(`billing.allowances.${counter}`, { count: plan.limits[counter] }),
  );
  const hasTwoColumns = limits.every((limit) => limit.length <= MAX_COLUMN_TEXT_LENGTH);

  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={[name, price, ...limits].join(", ")}
      aria-checked={isSelected}
      className={clsx(
        "gap-2 rounded-card border px-4 py-3",
        isSelected ? "border-accent bg-accent-soft" : "border-border bg-surface-subtle",
      )}
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          tone={isSelected ? "accent" : "hint"}
        />
        <Text variant="heading" className="grow">
          {name}
        </Text>
        <Text variant="bodyStrong">{price}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-y-0.5">
        {limits.map((limit) => (
          <Text
            key={limit}
            variant="small"
            tone="secondary"
            className={hasTwoColumns ? "min-w-[50%] pe-2" : "w-full"}
          >
            {limit}
          </Text>
        ))}
        {isMonthlyOnly && <Badge label={t("billing.picker.monthlyOnly")} />}
      </View>
    </Touchable>
  );
}
