import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { PlanPicker } from "@/components/billing/PlanPicker";
import { PlanPickerLayout } from "@/components/billing/PlanPickerLayout";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useEntitlementQuery, usePlansQuery } from "@/queries/billing";
import { useOffersQuery } from "@/queries/store";

function PlansError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (hasErrorCode(error, "store_unavailable")) {
    return (
      <EmptyState
        icon="storefront-outline"
        title={t("billing.picker.unavailableTitle")}
        message={t("billing.picker.unavailableMessage")}
      />
    );
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}

export function PlanPickerScreen() {
  const offers = useOffersQuery();
  const plans = usePlansQuery();
  const entitlement = useEntitlementQuery();

  if (offers.data && plans.data && entitlement.data) {
    return <PlanPicker offers={offers.data} plans={plans.data} entitlement={entitlement.data} />;
  }

  const missingQueries = [offers, plans, entitlement].filter((query) => !query.data);
  const error = missingQueries.find((query) => query.error)?.error;
  const refetchMissingQueries = () => missingQueries.forEach((query) => query.refetch());
  return (
    <PlanPickerLayout>
      {error ? <PlansError error={error} onRetry={refetchMissingQueries} /> : <LoadingState />}
    </PlanPickerLayout>
  );
}
