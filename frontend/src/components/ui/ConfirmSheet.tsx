import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={title} onClose={() => onResult(false)}>
      <Text tone="secondary" className="pb-row">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={() => onResult(true)}
      />
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="secondary"
        onPress={() => onResult(false)}
      />
    </Sheet>
  );
}
