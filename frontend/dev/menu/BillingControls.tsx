import { useStore } from "zustand";

import { ChipGroup, type Option, Section, SwitchRow } from "@/components/ui";

import type { FakeBilling, RequestOutcome, SubscriptionState } from "../FakeBilling";

const SLOW_RESPONSE_MS = 4_000;

const STATE_OPTIONS: Option<SubscriptionState>[] = [
  { value: "active", label: "Active" },
  { value: "grace", label: "Grace" },
  { value: "expired", label: "Expired" },
];

const OUTCOME_OPTIONS: Option<RequestOutcome>[] = [
  { value: "success", label: "Success" },
  { value: "purchase_cancelled", label: "Cancelled" },
  { value: "purchase_refused", label: "Refused" },
  { value: "store_unreachable", label: "Unreachable" },
  { value: "store_unavailable", label: "Unavailable" },
];

export function BillingControls({ billing }: { billing: FakeBilling }) {
  const { subscription, outcome, delayMs } = useStore(billing.store);

  return (
    <Section
      title="FakeBilling"
      description={subscription ? undefined : "Buy a plan in the picker to control its state here."}
    >
      {subscription && (
        <ChipGroup
          label="Subscription state"
          options={STATE_OPTIONS}
          value={subscription.state}
          onChange={(state) => billing.setSubscriptionState(state)}
        />
      )}
      <ChipGroup
        label="Outcome of store requests"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => billing.setOutcome(value)}
      />
      <SwitchRow
        label="Slow store"
        value={delayMs > 0}
        onChange={(isSlow) => billing.setDelay(isSlow ? SLOW_RESPONSE_MS : 0)}
      />
    </Section>
  );
}
