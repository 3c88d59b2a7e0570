import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useManageAction } from "@/components/account/useManageAction";
import { Icon, Text, Touchable } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useEntitlementQuery } from "@/queries/billing";

/** The banner does not scroll, so its text scales less than the screen's. */
const MAX_TEXT_SCALE = 1.3;

/** Shown on every tab during the grace period. It opens the store's subscription settings. */
export function GraceBanner() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const manageAction = useManageAction();
  const entitlement = useEntitlementQuery().data;

  if (entitlement?.status !== "grace" || !entitlement.graceEndsAt) {
    return null;
  }
  const title = t("account.grace.title");
  const message = t("account.grace.message", { date: formatShortDate(entitlement.graceEndsAt) });
  return (
    <Touchable
      accessibilityLabel={[title, message].join(", ")}
      accessibilityHint={manageAction.label}
      disabled={manageAction.isLoading}
      className="mx-gutter mb-2 flex-row items-center gap-row rounded-card bg-danger-soft px-4 py-2.5"
      onPress={manageAction.onPress}
    >
      <Icon name="card-outline" tone="danger" />
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {message}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="hint" />
    </Touchable>
  );
}
