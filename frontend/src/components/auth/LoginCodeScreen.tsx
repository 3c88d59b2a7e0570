import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isTransientError } from "@/api/errors";
import { ResendLinkButton } from "@/components/auth/ResendLinkButton";
import { Button, IconCircle, Screen, Text, TextField } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useSignInMutation } from "@/queries/auth";

const CODE_LENGTH = 6;

export function LoginCodeScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signIn = useSignInMutation();
  const [code, setCode] = useState("");

  function changeCode(text: string): void {
    setCode(text);
    signIn.reset();
  }

  return (
    <Screen
      title={t("auth.code.title")}
      footer={
        <Button
          label={isTransientError(signIn.error) ? t("common.retry") : t("auth.code.submit")}
          isDisabled={code.trim().length < CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate({ email, code })}
        />
      }
    >
      <View className="items-center gap-row pt-section">
        <IconCircle name="mail-unread-outline" tone="accent" size="large" />
        <Text variant="heading" align="center">
          {t("auth.code.sentTo", { email })}
        </Text>
        <Text tone="secondary" align="center">
          {t("auth.code.instructions")}
        </Text>
      </View>
      <TextField
        label={t("auth.code.label")}
        hint={t("auth.code.hint")}
        error={signIn.error ? getErrorMessage(signIn.error) : undefined}
        icon="keypad-outline"
        autoComplete="one-time-code"
        keyboardType="number-pad"
        editable={!signIn.isPending}
        value={code}
        onChangeText={changeCode}
      />
      <ResendLinkButton email={email} onSent={() => changeCode("")} />
    </Screen>
  );
}
