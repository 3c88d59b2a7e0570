import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Entitlement } from "@/api/billing";
import { useManageAction } from "@/components/account/useManageAction";
import { RestorePurchaseButton } from "@/components/billing/RestorePurchaseButton";
import { Badge, Button, Card, Icon, type IconName, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { grantsAccess } from "@/utils/entitlement";

const STATUS_TONES = {
  trial: "accent",
  active: "success",
  grace: "danger",
  expired: "neutral",
} as const;

function openPlans(): void {
  router.push("/plans");
}

function getNextPlanEvent({ status, trialEndsAt, graceEndsAt, expiresAt, renewsAt }: Entitlement) {
  if (status === "trial") return { name: "trialEnds", time: trialEndsAt } as const;
  if (status === "grace") return { name: "ends", time: graceEndsAt } as const;
  if (expiresAt) return { name: "ends", time: expiresAt } as const;
  return { name: "renews", time: renewsAt } as const;
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} tone="tertiary" />
      <Text variant="small" tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function PlanDetails({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const manageAction = useManageAction();
  const { name, time } = getNextPlanEvent(entitlement);

  return (
    <>
      <View className="gap-1.5 pb-1">
        {time && (
          <DetailLine
            icon="calendar-outline"
            text={t(`account.plan.${name}`, { date: formatDate(time) })}
          />
        )}
        <DetailLine icon="card-outline" text={t(`account.plan.periods.${entitlement.period}`)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          className="max-w-full grow"
          label={t("billing.picker.actions.change")}
          onPress={openPlans}
        />
        <Button variant="secondary" size="compact" className="max-w-full grow" {...manageAction} />
      </View>
    </>
  );
}

function PlanPrompt() {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="small" tone="secondary" className="pb-1">
        {t("account.plan.noAccess")}
      </Text>
      <Button label={t("billing.upgrade.seePlans")} onPress={openPlans} />
    </>
  );
}

export function MembershipCard({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const { tier, status } = entitlement;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-row gap-y-1">
        <Text accessibilityRole="header" variant="section">
          {tier === "none" ? t("account.plan.none") : t(`billing.tiers.${tier}`)}
        </Text>
        {tier !== "none" && (
          <Badge label={t(`account.plan.statuses.${status}`)} tone={STATUS_TONES[status]} />
        )}
      </View>
      {grantsAccess(entitlement) ? <PlanDetails entitlement={entitlement} /> : <PlanPrompt />}
      <View className="-mb-3 -mt-1">
        <RestorePurchaseButton />
      </View>
    </Card>
  );
}
