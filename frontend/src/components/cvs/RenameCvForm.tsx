import { FormikProvider, useFormik } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import { Banner, Button, FormTextField } from "@/components/ui";
import { MAX_CV_TITLE_LENGTH } from "@/constants/cvs";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useUpdateCvMutation } from "@/queries/cvs";

interface RenameCvFormProps {
  cvId: string;
  initialTitle: string;
  onChangeTitle(title: string): void;
  onRenamed(): void;
}

export function RenameCvForm({ cvId, initialTitle, onChangeTitle, onRenamed }: RenameCvFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateCvMutation(cvId);
  const form = useFormik({
    initialValues: { title: initialTitle },
    validationSchema: object({
      title: string()
        .trim()
        .required(t("cvs.rename.required"))
        .max(MAX_CV_TITLE_LENGTH, t("ui.tooLong", { limit: MAX_CV_TITLE_LENGTH })),
    }),
    onSubmit: (values) => update.mutate(values, { onSuccess: onRenamed }),
  });
  const { title } = form.values;

  useEffect(() => onChangeTitle(title), [onChangeTitle, title]);

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="title"
        label={t("cvs.rename.label")}
        icon="document-text-outline"
        characterLimit={MAX_CV_TITLE_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {update.error && <Banner tone="danger" message={getErrorMessage(update.error)} />}
      <Button label={t("common.save")} isLoading={update.isPending} onPress={form.submitForm} />
    </FormikProvider>
  );
}
