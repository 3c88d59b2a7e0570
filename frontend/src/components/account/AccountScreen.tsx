import { useTranslation } from "react-i18next";

import { AiConsentRow } from "@/components/account/AiConsentRow";
import { DataExportRow } from "@/components/account/DataExportRow";
import { DeleteAccountRow } from "@/components/account/DeleteAccountRow";
import { LanguageRow } from "@/components/account/LanguageRow";
import { MembershipCard } from "@/components/account/MembershipCard";
import { ProfileHeader } from "@/components/account/ProfileHeader";
import { SignOutRow } from "@/components/account/SignOutRow";
import { UsageSection } from "@/components/account/UsageSection";
import { QueryView, Screen, Section } from "@/components/ui";
import { useEntitlementQuery, useUsageQuery } from "@/queries/billing";
import { useUserQuery } from "@/queries/users";
import { grantsAccess } from "@/utils/entitlement";

export function AccountScreen() {
  const { t } = useTranslation();
  const userQuery = useUserQuery();
  const entitlementQuery = useEntitlementQuery();
  const usageQuery = useUsageQuery();
  const refetchAll = () =>
    Promise.all([userQuery.refetch(), entitlementQuery.refetch(), usageQuery.refetch()]);

  return (
    <Screen variant="tab" title={t("common.tabs.account")} onRefresh={refetchAll}>
      {userQuery.data && <ProfileHeader user={userQuery.data} />}
      <QueryView query={{ ...entitlementQuery, refetch: refetchAll }}>
        {(entitlement) => (
          <>
            <MembershipCard entitlement={entitlement} />
            {grantsAccess(entitlement) && (
              <QueryView query={usageQuery}>{(usage) => <UsageSection usage={usage} />}</QueryView>
            )}
          </>
        )}
      </QueryView>
      <Section title={t("account.settings")}>
        <LanguageRow />
        {userQuery.data && <AiConsentRow hasConsent={userQuery.data.hasAiConsent} />}
        <DataExportRow />
        <SignOutRow />
      </Section>
      <Section title={t("account.deletion.section")}>
        <DeleteAccountRow />
      </Section>
    </Screen>
  );
}
