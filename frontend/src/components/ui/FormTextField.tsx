import { useField } from "formik";

import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps extends Omit<TextFieldProps, "value" | "onChangeText" | "error"> {
  name: string;
}

/** A `TextField` bound to the field `name` of the enclosing Formik form. */
export function FormTextField({ name, onBlur, ...textFieldProps }: FormTextFieldProps) {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={(event) => {
        void helpers.setTouched(true);
        onBlur?.(event);
      }}
      {...textFieldProps}
    />
  );
}
