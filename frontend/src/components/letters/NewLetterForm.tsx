import { router } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import type { CoverLetter } from "@/api/coverLetters";
import { MeteredActionButton } from "@/components/billing/MeteredActionButton";
import { CvPicker } from "@/components/cvs/CvPicker";
import { Screen } from "@/components/ui";
import { useCreateCoverLetterMutation } from "@/queries/coverLetters";
import { useCreateJobDescriptionMutation } from "@/queries/jobDescriptions";
import type { JobPost } from "@/queries/jobPostDraft";
import { announce } from "@/utils/announce";
import { triggerHaptic } from "@/utils/haptics";
import { validateForm } from "@/utils/validateForm";

import { JobSourceFields } from "./JobSourceFields";
import { LetterStyleFields } from "./LetterStyleFields";
import { createNewLetterSchema, type NewLetterValues } from "./newLetterValues";

interface NewLetterFormProps {
  initialValues: NewLetterValues;
  /** Stores the pasted post on the device. Null deletes it. */
  saveDraft: (post: JobPost | null) => void;
}

export function NewLetterForm({ initialValues, saveDraft }: NewLetterFormProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const jobFieldsOffset = useRef(0);
  const jobCreation = useCreateJobDescriptionMutation();
  const letterCreation = useCreateCoverLetterMutation();
  const form = useFormik({
    initialValues,
    validationSchema: createNewLetterSchema(t),
    // MeteredActionButton submits the form.
    onSubmit: () => undefined,
  });
  const { cvId, jobSource, text, title, company, tone, length } = form.values;

  useEffect(() => {
    if (jobSource === "pasted") saveDraft({ text, title, company });
  }, [saveDraft, jobSource, text, title, company]);

  async function validateJobFields(): Promise<boolean> {
    const isValid = await validateForm(form);
    if (!isValid) scrollViewRef.current?.scrollTo({ y: jobFieldsOffset.current, animated: false });
    return isValid;
  }

  async function generateLetter(): Promise<CoverLetter> {
    const jobDescriptionId =
      jobSource === "saved"
        ? form.values.jobDescriptionId
        : (await jobCreation.mutateAsync({ text, title, company })).id;
    const letter = await letterCreation.mutateAsync({ cvId, jobDescriptionId, tone, length });
    if (jobSource === "pasted") saveDraft(null);
    return letter;
  }

  function openLetter(letter: CoverLetter) {
    triggerHaptic("success");
    announce(t("letters.ready"));
    router.replace(`/letter/${letter.id}`);
  }

  const footer = (
    <MeteredActionButton
      counter="coverLetters"
      isAiAction
      icon="sparkles-outline"
      label={t("letters.new.generate")}
      validate={validateJobFields}
      action={generateLetter}
      onSuccess={openLetter}
    />
  );
  return (
    <Screen title={t("letters.new.title")} footer={footer} scrollViewRef={scrollViewRef}>
      <CvPicker value={cvId} onChange={(id) => void form.setFieldValue("cvId", id)} />
      <LetterStyleFields
        value={form.values}
        onChange={(changes) => void form.setValues((values) => ({ ...values, ...changes }))}
      />
      <View onLayout={(event) => (jobFieldsOffset.current = event.nativeEvent.layout.y)}>
        <FormikProvider value={form}>
          <JobSourceFields />
        </FormikProvider>
      </View>
    </Screen>
  );
}
