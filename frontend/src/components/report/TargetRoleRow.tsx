import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Cv } from "@/api/cvs";
import { Button, OptionSheet, Text, useErrorToast, useToast } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useUpdateCvMutation } from "@/queries/cvs";
import { useRoleListQuery } from "@/queries/roles";

/** Shows the role whose typical skills the keyword score uses, and lets the user change it. */
export function TargetRoleRow({ cv }: { cv: Cv }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const sheet = useDisclosure();
  const roleListQuery = useRoleListQuery();
  const update = useUpdateCvMutation(cv.id);
  const options = roleListQuery.data?.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  const roleTitle = options.find((option) => option.value === cv.targetRole)?.label;

  function changeRole(targetRole: string) {
    if (targetRole === cv.targetRole) return;
    update.mutate(
      { targetRole },
      {
        onSuccess: () => showToast({ message: t("report.role.changed") }),
        onError: showErrorToast,
      },
    );
  }

  // Without the role list there is no title to show. The query refetches on reconnection.
  if (roleListQuery.isLoadingError) return null;
  return (
    <View className="-mb-2 mt-2 flex-row items-center border-t border-border pt-row">
      <View accessible className="flex-1">
        <Text variant="caption" tone="tertiary">
          {t("report.role.label")}
        </Text>
        <Text variant="bodyStrong">
          {cv.targetRole === null ? t("report.role.none") : roleTitle}
        </Text>
      </View>
      <Button
        variant="text"
        size="compact"
        label={t("report.role.change")}
        accessibilityLabel={t("report.role.changeLabel")}
        isLoading={update.isPending || roleListQuery.isPending}
        onPress={sheet.open}
        className="-me-4"
      />
      <OptionSheet
        isSearchable
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("report.role.label")}
        options={options}
        value={cv.targetRole}
        onChange={changeRole}
      />
    </View>
  );
}
