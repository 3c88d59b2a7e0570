import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useManageAction } from "@/components/account/useManageAction";
import { Banner, Button, ListRow, Sheet, Text, useToast } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useDeleteAccountMutation } from "@/queries/privacy";

function DeletionConfirmation({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const manageAction = useManageAction();
  const deletion = useDeleteAccountMutation({
    onSuccess: () => showToast({ message: t("account.deletion.deleted") }),
  });
  const platform = Platform.OS === "android" ? "android" : "ios";

  return (
    <>
      <Text tone="secondary">{t("account.deletion.message")}</Text>
      <Banner
        tone="warning"
        title={t("account.deletion.storeTitle")}
        message={t(`account.deletion.storeMessages.${platform}`)}
        action={manageAction}
      />
      {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
      <Button
        variant="danger"
        className="mt-row"
        label={t("account.deletion.confirm")}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        isDisabled={deletion.isPending}
        onPress={onCancel}
      />
    </>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        tone="danger"
        icon="trash-outline"
        title={t("account.deletion.action")}
        subtitle={t("account.deletion.description")}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("account.deletion.title")}>
        <DeletionConfirmation onCancel={sheet.close} />
      </Sheet>
    </>
  );
}
