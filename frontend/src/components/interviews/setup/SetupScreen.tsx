import { FormikProvider } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { CvPicker } from "@/components/cvs/CvPicker";
import { MicrophoneBanner } from "@/components/interviews/MicrophoneBanner";
import { type SetupParams, useSetupForm } from "@/components/interviews/setup/useSetupForm";
import { useMicrophonePermission } from "@/components/interviews/useMicrophonePermission";
import { JobDescriptionPicker } from "@/components/match/JobDescriptionPicker";
import { useCloseScreen, useDiscardGuard } from "@/components/navigation/useDiscardGuard";
import {
  ChipGroup,
  FormTextField,
  Screen,
  Section,
  SelectField,
  Stepper,
  Text,
} from "@/components/ui";
import {
  INTERVIEW_SENIORITIES,
  INTERVIEW_STYLES,
  MAX_QUESTION_COUNT,
  MIN_QUESTION_COUNT,
} from "@/constants/interviews";
import { LANGUAGE_OPTIONS } from "@/locales/languageOptions";
import { useStartInterviewMutation } from "@/queries/interviews";
import { validateForm } from "@/utils/validateForm";

export function SetupScreen({ params }: { params: SetupParams }) {
  const { t } = useTranslation();
  const permission = useMicrophonePermission();
  const startInterview = useStartInterviewMutation();
  const scrollView = useRef<ScrollView>(null);
  const { form, hasTypedRole } = useSetupForm(params);
  const { values, setFieldValue } = form;
  const { closeScreen, isClosing } = useCloseScreen();
  useDiscardGuard(hasTypedRole, isClosing);

  function selectSeniority(seniority: string): void {
    void form.setFieldTouched("seniority");
    void setFieldValue("seniority", seniority);
  }

  async function validateAndRevealError(): Promise<boolean> {
    const isValid = await validateForm(form);
    if (!isValid) {
      scrollView.current?.scrollTo({ y: 0 });
    }
    return isValid;
  }

  return (
    <Screen
      title={t("interviews.setup.title")}
      scrollViewRef={scrollView}
      footer={
        <MeteredActionButton
          counter="interviews"
          isAiAction
          label={t("interviews.setup.start")}
          icon="mic-outline"
          isDisabled={permission !== "granted"}
          validate={validateAndRevealError}
          action={() => startInterview.mutateAsync(values)}
          onSuccess={({ id }) => closeScreen(`/interview/${id}`)}
        />
      }
    >
      {permission === "denied" && <MicrophoneBanner />}
      <FormikProvider value={form}>
        <FormTextField
          name="role"
          label={t("interviews.setup.role")}
          placeholder={t("interviews.setup.rolePlaceholder")}
          icon="briefcase-outline"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </FormikProvider>
      <ChipGroup
        label={t("interviews.setup.seniority")}
        options={INTERVIEW_SENIORITIES.map((value) => ({
          value,
          label: t(`common.seniority.${value}`),
        }))}
        value={values.seniority}
        onChange={selectSeniority}
      />
      <View className="gap-2">
        <ChipGroup
          label={t("interviews.setup.style")}
          options={INTERVIEW_STYLES.map((value) => ({
            value,
            label: t(`interviews.styles.${value}`),
          }))}
          value={values.style}
          onChange={(value) => setFieldValue("style", value)}
        />
        <Text variant="caption" tone="hint">
          {t(`interviews.setup.styleHints.${values.style}`)}
        </Text>
      </View>
      <Stepper
        label={t("interviews.setup.questionCount")}
        min={MIN_QUESTION_COUNT}
        max={MAX_QUESTION_COUNT}
        value={values.questionCount}
        onChange={(value) => setFieldValue("questionCount", value)}
      />
      <SelectField
        label={t("interviews.setup.language")}
        icon="language-outline"
        options={LANGUAGE_OPTIONS}
        value={values.language}
        onChange={(value) => setFieldValue("language", value)}
      />
      <Section
        title={t("interviews.setup.contextTitle")}
        description={t("interviews.setup.contextDescription")}
      >
        <JobDescriptionPicker
          isOptional
          value={values.jobDescriptionId}
          onChange={(id) => setFieldValue("jobDescriptionId", id)}
        />
        <CvPicker isOptional value={values.cvId} onChange={(id) => setFieldValue("cvId", id)} />
      </Section>
    </Screen>
  );
}
