import { useTranslation } from "react-i18next";

import { Button, useErrorToast, useToast } from "@/components/ui";
import { useRequestLoginLinkMutation } from "@/queries/auth";

interface ResendLinkButtonProps {
  email: string;
  onSent(): void;
}

export function ResendLinkButton({ email, onSent }: ResendLinkButtonProps) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const showToast = useToast();
  const requestLink = useRequestLoginLinkMutation();

  function resendLink(): void {
    requestLink.mutate(email, {
      onSuccess: () => {
        showToast({ message: t("auth.code.resent") });
        onSent();
      },
      onError: showError,
    });
  }

  return (
    <Button
      variant="text"
      label={t("auth.code.resend")}
      isLoading={requestLink.isPending}
      onPress={resendLink}
    />
  );
}
