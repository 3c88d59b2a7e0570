import { router } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { object, string } from "yup";

import { isTransientError } from "@/api/errors";
import { Banner, Button, DocumentText, FormTextField, Logo, Screen, Text } from "@/components/ui";
import { useSession } from "@/context/SessionContext";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRequestLoginLinkMutation } from "@/queries/auth";

/** Unlike yup's `email()`, requires a dot in the domain, as the server does. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/;

export function SignInScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { hasExpired } = useSession();
  const requestLink = useRequestLoginLinkMutation();

  const form = useFormik({
    initialValues: { email: "" },
    validationSchema: object({
      email: string()
        .trim()
        .required(t("auth.signIn.invalidEmail"))
        .matches(EMAIL_PATTERN, t("auth.signIn.invalidEmail")),
    }),
    onSubmit: (values) => {
      const email = values.email.trim();
      requestLink.mutate(email, {
        onSuccess: () => router.push({ pathname: "/login-code", params: { email } }),
      });
    },
  });

  return (
    <Screen
      variant="plain"
      footer={
        <>
          {requestLink.error && (
            <Banner tone="danger" message={getErrorMessage(requestLink.error)} />
          )}
          <Button
            label={
              isTransientError(requestLink.error) ? t("common.retry") : t("auth.signIn.submit")
            }
            isLoading={requestLink.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View className="grow items-center justify-center gap-row">
        <Logo size={88} />
        <DocumentText variant="display" align="center" accessibilityRole="header">
          {t("common.appName")}
        </DocumentText>
        <Text tone="secondary" align="center">
          {t("auth.signIn.tagline")}
        </Text>
      </View>
      {hasExpired && <Banner tone="info" message={t("auth.signIn.sessionExpired")} />}
      <FormikProvider value={form}>
        <FormTextField
          name="email"
          label={t("auth.signIn.emailLabel")}
          hint={t("auth.signIn.emailHint")}
          placeholder={t("auth.signIn.emailPlaceholder")}
          icon="mail-outline"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </Screen>
  );
}
