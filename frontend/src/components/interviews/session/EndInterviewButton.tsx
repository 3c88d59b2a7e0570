import { useTranslation } from "react-i18next";

import type { Interview } from "@/api/interviews";
import { Button, useConfirm, useToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useEndInterviewMutation } from "@/queries/interviews";

interface EndInterviewButtonProps {
  interview: Interview;
  isDisabled: boolean;
}

export function EndInterviewButton({ interview, isDisabled }: EndInterviewButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const endInterview = useEndInterviewMutation(interview.id);

  async function endAfterConfirmation(): Promise<void> {
    const count = interview.answerCount;
    const isConfirmed = await confirm({
      title: t("interviews.end.title"),
      message:
        count === 0 ? t("interviews.end.refundMessage") : t("interviews.end.message", { count }),
      confirmLabel: t("interviews.end.confirm"),
      cancelLabel: t("interviews.end.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      endInterview.mutate(undefined, {
        onError: (error) => showToast({ tone: "danger", message: getErrorMessage(error) }),
      });
    }
  }

  return (
    <Button
      variant="danger"
      size="compact"
      className="me-3 max-w-[40%]"
      label={t("interviews.end.action")}
      isDisabled={isDisabled || !isOnline}
      isLoading={endInterview.isPending}
      onPress={endAfterConfirmation}
    />
  );
}
