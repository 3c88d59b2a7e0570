import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";

import type { ApplicationValues } from "@/api/applications";
import { CvPicker } from "@/components/cvs/CvPicker";
import { getLetterTitle } from "@/components/letters/letterTitle";
import {
  Button,
  FormTextField,
  type PickerProps,
  ResourcePicker,
  Screen,
  Text,
} from "@/components/ui";
import { MAX_NOTES_LENGTH } from "@/constants/tracker";
import { useFormatters } from "@/hooks/useFormatters";
import { useCoverLetterListQuery } from "@/queries/coverLetters";

import { StagePicker } from "../StagePicker";
import { DateField } from "./DateField";
import { type FormOptions, useApplicationForm } from "./useApplicationForm";

function LetterPicker(pickerProps: Pick<PickerProps, "value" | "onChange">) {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatters();
  const letterListQuery = useCoverLetterListQuery();
  return (
    <ResourcePicker
      label={t("tracker.fields.coverLetter")}
      icon="mail-outline"
      isOptional
      query={letterListQuery}
      createOption={(letter) => ({
        value: letter.id,
        label: getLetterTitle(letter, t),
        description: formatDetails([letter.company, formatDate(letter.updatedAt)]),
      })}
      {...pickerProps}
    />
  );
}

interface ApplicationFormProps extends FormOptions {
  /** Adds the stage and notes, which an existing application edits on its detail screen. */
  isNew?: boolean;
}

export function ApplicationForm({ isNew = false, ...formOptions }: ApplicationFormProps) {
  const { t } = useTranslation();
  const form = useApplicationForm(formOptions);
  const { stage, appliedAt, cvId, coverLetterId } = form.values;
  const createSetter = (name: keyof ApplicationValues) => (value: string | null) =>
    void form.setFieldValue(name, value);
  const footer = (
    <>
      {/* The invalid field can be outside the viewport. */}
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="caption" tone="danger" align="center">
          {t("errors.validation_error")}
        </Text>
      )}
      <Button label={t("common.save")} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen title={t(isNew ? "tracker.form.newTitle" : "tracker.form.editTitle")} footer={footer}>
      <FormikProvider value={form}>
        <FormTextField
          name="title"
          label={t("tracker.fields.title")}
          icon="briefcase-outline"
          autoCapitalize="words"
        />
        <FormTextField
          name="company"
          label={t("tracker.fields.company")}
          icon="business-outline"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          name="jobUrl"
          label={t("tracker.fields.jobUrl")}
          placeholder={t("tracker.form.optional")}
          icon="link-outline"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {isNew && <StagePicker value={stage} onChange={createSetter("stage")} />}
        <DateField
          label={t("tracker.fields.appliedAt")}
          value={appliedAt}
          onChange={createSetter("appliedAt")}
        />
        <CvPicker
          label={t("tracker.fields.cv")}
          isOptional
          value={cvId}
          onChange={createSetter("cvId")}
        />
        <LetterPicker value={coverLetterId} onChange={createSetter("coverLetterId")} />
        {isNew && (
          <FormTextField
            name="notes"
            label={t("tracker.fields.notes")}
            placeholder={t("tracker.form.notesPlaceholder")}
            multiline
            characterLimit={MAX_NOTES_LENGTH}
          />
        )}
      </FormikProvider>
    </Screen>
  );
}
