import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/useErrorMessage";

import { Banner } from "./Banner";
import { Field } from "./Field";
import type { IconName } from "./Icon";
import type { Option } from "./option";
import type { QueryState } from "./QueryView";
import { SelectField } from "./SelectField";

const NONE_VALUE = "";
const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface PickerProps {
  value: string | null;
  onChange: (id: string | null) => void;
  label?: string;
  /** Adds an option that selects null. */
  isOptional?: boolean;
  error?: string;
  hint?: string;
}

interface ResourcePickerProps<Resource> extends PickerProps {
  label: string;
  icon: IconName;
  query: QueryState<Resource[]>;
  createOption: (resource: Resource) => Option<string>;
}

/** A `SelectField` over a list query, whose value is a resource id. */
export function ResourcePicker<Resource>({
  query,
  createOption,
  value,
  onChange,
  isOptional = false,
  ...fieldProps
}: ResourcePickerProps<Resource>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data === undefined && query.error) {
    const action = {
      label: t("common.retry"),
      onPress: query.refetch,
      isLoading: query.isFetching,
    };
    return (
      <Field label={fieldProps.label}>
        <Banner message={getErrorMessage(query.error)} action={action} />
      </Field>
    );
  }
  const options = query.data?.map(createOption) ?? [];
  return (
    <SelectField
      options={isOptional ? [{ value: NONE_VALUE, label: t("ui.none") }, ...options] : options}
      value={value ?? NONE_VALUE}
      onChange={(id) => onChange(id === NONE_VALUE ? null : id)}
      placeholder={query.data ? undefined : t("ui.loading")}
      isSearchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
      {...fieldProps}
    />
  );
}
