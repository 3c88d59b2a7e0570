import { useTranslation } from "react-i18next";

import { Button, useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRequestLoginLinkMutation } from "@/queries/auth";

interface ResendLinkButtonProps {
  email: string;
  onSent(): void;
}

export function ResendLinkButton({ email, onSent }: ResendLinkButtonProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const requestLink = useRequestLoginLinkMutation();

  function resendLink(): void {
    requestLink.mutate(email, {
      onSuccess: () => {
        showToast({ message: t("auth.code.resent") });
        onSent();
      },
      onError: (error) => showToast({ tone: "danger", message: getErrorMessage(error) }),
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
