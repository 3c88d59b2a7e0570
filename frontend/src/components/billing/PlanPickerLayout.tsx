import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { closePlanPicker } from "@/components/billing/closePlanPicker";
import { RestorePurchaseButton } from "@/components/billing/RestorePurchaseButton";
import { Button, Screen, Text } from "@/components/ui";
import { useEntitlementQuery } from "@/queries/billing";
import { grantsAccess } from "@/utils/entitlement";

interface PlanPickerLayoutProps {
  purchaseControls?: ReactNode;
  children: ReactNode;
}

/** Keeps Skip and Restore available in every state of the picker. */
export function PlanPickerLayout({ purchaseControls, children }: PlanPickerLayoutProps) {
  const { t } = useTranslation();
  const entitlement = useEntitlementQuery().data;
  const hasPlan = entitlement !== undefined && grantsAccess(entitlement);

  return (
    <Screen
      variant="plain"
      footer={
        <>
          {purchaseControls}
          <View className="flex-row flex-wrap justify-around">
            <RestorePurchaseButton onRestored={closePlanPicker} />
            <Button
              variant="text"
              size="compact"
              label={hasPlan ? t("billing.picker.keepPlan") : t("billing.picker.skip")}
              onPress={closePlanPicker}
            />
          </View>
        </>
      }
    >
      <View className="gap-1">
        <Text variant="title" align="center" accessibilityRole="header">
          {t("billing.picker.title")}
        </Text>
        <Text variant="small" tone="tertiary" align="center">
          {t("billing.picker.subtitle")}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
