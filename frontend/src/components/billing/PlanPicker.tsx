import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { BillingPeriod, Entitlement, PaidTier, Plan } from "@/api/billing";
import { PlanCard } from "@/components/billing/PlanCard";
import { PlanPickerLayout } from "@/components/billing/PlanPickerLayout";
import { PurchaseControls } from "@/components/billing/PurchaseControls";
import { SegmentedControl } from "@/components/ui";
import type { Offer } from "@/services/billing";

const PERIODS: readonly BillingPeriod[] = ["month", "year"];
const DEFAULT_TIER: PaidTier = "pro";

interface PlanPickerProps {
  plans: Plan[];
  offers: Offer[];
  entitlement: Entitlement;
}

/** Returns the tier's offer for `period`, or its other offer if it is not sold for that period. */
function findOffer(offers: Offer[], tier: PaidTier, period: BillingPeriod): Offer | undefined {
  const tierOffers = offers.filter((offer) => offer.tier === tier);
  return tierOffers.find((offer) => offer.period === period) ?? tierOffers[0];
}

export function PlanPicker({ plans, offers, entitlement }: PlanPickerProps) {
  const { t } = useTranslation();
  const [tier, setTier] = useState(entitlement.tier === "none" ? DEFAULT_TIER : entitlement.tier);
  const [period, setPeriod] = useState<BillingPeriod>(entitlement.period ?? "month");
  const selectedOffer = findOffer(offers, tier, period);

  return (
    <PlanPickerLayout
      purchaseControls={
        selectedOffer && <PurchaseControls offer={selectedOffer} entitlement={entitlement} />
      }
    >
      <View className="gap-row">
        <SegmentedControl
          label={t("billing.picker.periodLabel")}
          options={PERIODS.map((value) => ({ value, label: t(`billing.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        <View accessibilityRole="radiogroup" className="gap-row">
          {plans.map((plan) => {
            const offer = findOffer(offers, plan.tier, period);
            return (
              offer && (
                <PlanCard
                  key={plan.tier}
                  plan={plan}
                  offer={offer}
                  isMonthlyOnly={period === "year" && offer.period === "month"}
                  isSelected={plan.tier === tier}
                  onPress={() => setTier(plan.tier)}
                />
              )
            );
          })}
        </View>
      </View>
    </PlanPickerLayout>
  );
}
