import { useFormik } from "formik";
import { useTranslation } from "react-i18next";

import type { ApplicationValues } from "@/api/applications";
import { useCloseScreen, useDiscardGuard } from "@/components/navigation/useDiscardGuard";

import { createApplicationSchema } from "./applicationSchema";

export interface SubmitHelpers {
  closeScreen: (href?: string) => void;
  setFieldError: (field: keyof ApplicationValues, message: string) => void;
}

export interface FormOptions {
  initialValues: ApplicationValues;
  /** Receives trimmed text and a complete URL. */
  onSubmit: (values: ApplicationValues, helpers: SubmitHelpers) => void;
}

export function useApplicationForm({ initialValues, onSubmit }: FormOptions) {
  const { t } = useTranslation();
  const { closeScreen, isClosing } = useCloseScreen();
  const schema = createApplicationSchema(t);
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: (values, { setFieldError }) =>
      onSubmit({ ...values, ...schema.cast(values) }, { closeScreen, setFieldError }),
  });
  useDiscardGuard(form.dirty, isClosing);
  return form;
}
