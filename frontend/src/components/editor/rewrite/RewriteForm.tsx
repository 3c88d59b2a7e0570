import { FormikProvider, useFormik } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { object, string } from "yup";

import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { ChipGroup, FormTextField } from "@/components/ui";
import { MAX_REWRITE_PROMPT_LENGTH } from "@/constants/editor";
import { validateForm } from "@/utils/validateForm";

const PRESETS = ["quantified", "leadership", "concise", "verbs"] as const;

interface RewriteFormProps {
  initialPrompt: string;
  onChangePrompt(prompt: string): void;
  onSubmit(prompt: string): Promise<unknown>;
  onClose(): void;
}

export function RewriteForm({
  initialPrompt,
  onChangePrompt,
  onSubmit,
  onClose,
}: RewriteFormProps) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { prompt: initialPrompt },
    validationSchema: object({
      prompt: string()
        .trim()
        .required(t("editor.rewrite.promptRequired"))
        .max(MAX_REWRITE_PROMPT_LENGTH, t("ui.tooLong", { limit: MAX_REWRITE_PROMPT_LENGTH })),
    }),
    onSubmit(values) {
      Keyboard.dismiss();
      return onSubmit(values.prompt.trim());
    },
  });
  const { prompt } = form.values;
  const presetOptions = PRESETS.map((preset) => {
    const label: string = t(`editor.rewrite.presets.${preset}`);
    return { value: label, label };
  });

  useEffect(() => onChangePrompt(prompt), [onChangePrompt, prompt]);

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="prompt"
        label={t("editor.rewrite.prompt")}
        placeholder={t("editor.rewrite.promptPlaceholder")}
        characterLimit={MAX_REWRITE_PROMPT_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={{ minHeight: 54, maxHeight: 124 }}
      />
      <View className="pb-2">
        <ChipGroup
          label={t("editor.rewrite.presetsLabel")}
          isLabelHidden
          options={presetOptions}
          value={prompt}
          onChange={(preset) => void form.setFieldValue("prompt", preset)}
        />
      </View>
      <MeteredActionButton
        counter="optimizations"
        isAiAction
        icon="sparkles"
        label={t("editor.rewrite.submit")}
        validate={() => validateForm(form)}
        action={form.submitForm}
        onOpenPlans={onClose}
      />
    </FormikProvider>
  );
}
