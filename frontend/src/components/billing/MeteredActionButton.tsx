import { type ComponentProps, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isTransientError } from "@/api/errors";
import { UsageHint } from "@/components/billing/UsageHint";
import { type MeteredActionOptions, useMeteredAction } from "@/components/billing/useMeteredAction";
import { Banner, Button } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";

type ButtonProps = Pick<ComponentProps<typeof Button>, "label" | "icon" | "variant" | "isDisabled">;

interface MeteredActionButtonProps<Result> extends MeteredActionOptions, ButtonProps {
  /** Runs first; returning false cancels the action before consent is requested. */
  validate?(): boolean | Promise<boolean>;
  action(): Promise<Result>;
  onSuccess?(result: Result): void;
}

/** The button of an action that counts against a monthly limit, with its hint and its error. */
export function MeteredActionButton<Result>({
  label,
  icon,
  variant,
  isDisabled,
  validate = () => true,
  action,
  onSuccess,
  ...options
}: MeteredActionButtonProps<Result>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { runAction, isPending, isOffline, error } = useMeteredAction(options);
  // `isPending` disables the button only after a render, which a double tap can precede.
  const isRunning = useRef(false);

  async function runIfValid(): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      if (await validate()) {
        await runAction(action, onSuccess);
      }
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <View className="gap-2">
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={isTransientError(error) ? t("common.retry") : label}
        icon={icon}
        variant={variant}
        isDisabled={isDisabled || isOffline}
        isLoading={isPending}
        onPress={runIfValid}
      />
      <UsageHint counter={options.counter} />
    </View>
  );
}
