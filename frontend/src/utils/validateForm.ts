import { type FormikProps, type FormikTouched, setNestedObjectValues } from "formik";

/** Shows the error of every invalid field without submitting. Resolves to true if there is none. */
export async function validateForm<Values>(
  form: Pick<FormikProps<Values>, "validateForm" | "setTouched">,
): Promise<boolean> {
  const errors = await form.validateForm();
  await form.setTouched(setNestedObjectValues<FormikTouched<Values>>(errors, true), false);
  return Object.keys(errors).length === 0;
}
