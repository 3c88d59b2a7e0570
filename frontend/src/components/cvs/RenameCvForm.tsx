import { FormikProvider, useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import type { CvSummary } from "@/api/cvs";
import { Banner, Button, FormTextField } from "@/components/ui";
import { MAX_CV_TITLE_LENGTH } from "@/constants/cvs";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useUpdateCvMutation } from "@/queries/cvs";

export function RenameCvForm({ cv, onRenamed }: { cv: CvSummary; onRenamed: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateCvMutation(cv.id);
  const form = useFormik({
    initialValues: { title: cv.title },
    validationSchema: object({
      title: string()
        .trim()
        .required(t("cvs.rename.required"))
        .max(MAX_CV_TITLE_LENGTH, t("ui.tooLong", { limit: MAX_CV_TITLE_LENGTH })),
    }),
    onSubmit: (values) => update.mutate(values, { onSuccess: onRenamed }),
  });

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
