import { useTranslation } from "react-i18next";

import type { Interview } from "@/api/interviews";
import { Button, useConfirm, useErrorToast } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useEndInterviewMutation } from "@/queries/interviews";

interface EndInterviewButtonProps {
  interview: Interview;
  isDisabled: boolean;
}

export function EndInterviewButton({ interview, isDisabled }: EndInterviewButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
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
    if (isConfirmed) endInterview.mutate(undefined, { onError: showErrorToast });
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
