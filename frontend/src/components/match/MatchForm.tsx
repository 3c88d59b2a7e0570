import { router } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { MatchResult } from "@/api/matches";
import { CvPicker } from "@/components/cvs/CvPicker";
import { Banner, Button, Screen, Text } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { JobPost } from "@/queries/jobPostDraft";
import { useCreateMatchMutation } from "@/queries/matches";
import { triggerHaptic } from "@/utils/haptics";

import { JobPostFields } from "./JobPostFields";
import { JobPostMenu } from "./JobPostMenu";
import { createJobPostSchema } from "./jobPostSchema";

interface MatchFormProps {
  initialCvId: string;
  initialPost: JobPost;
  /** Null deletes the draft. */
  saveDraft: (post: JobPost | null) => void;
}

export function MatchForm({ initialCvId, initialPost, saveDraft }: MatchFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const creation = useCreateMatchMutation();
  const form = useFormik({
    initialValues: { cvId: initialCvId, ...initialPost },
    validationSchema: createJobPostSchema(t),
    onSubmit: (values) => creation.mutate(values, { onSuccess: handleMatch }),
  });
  const { cvId, text, title, company } = form.values;

  useEffect(() => saveDraft({ text, title, company }), [saveDraft, text, title, company]);

  function handleMatch(match: MatchResult) {
    // The server has saved the post as a job description.
    saveDraft(null);
    triggerHaptic("success");
    router.push(`/match/${match.id}`);
  }

  function replacePost(post: JobPost) {
    void form.setValues((values) => ({
      ...values,
      text: post.text,
      title: post.title,
      company: post.company,
    }));
    void form.setTouched({}, false);
  }

  const footer = (
    <>
      {creation.error && <Banner tone="danger" message={getErrorMessage(creation.error)} />}
      <Button
        label={t("match.form.submit")}
        icon="locate-outline"
        isDisabled={!isOnline}
        isLoading={creation.isPending}
        onPress={form.submitForm}
      />
      <Text variant="caption" tone="tertiary" align="center">
        {isOnline ? t("match.form.free") : t("common.offline")}
      </Text>
    </>
  );
  return (
    <Screen
      title={t("match.title")}
      actions={<JobPostMenu post={form.values} onReplace={replacePost} />}
      footer={footer}
    >
      <CvPicker value={cvId} onChange={(id) => void form.setFieldValue("cvId", id)} />
      <FormikProvider value={form}>
        <JobPostFields />
      </FormikProvider>
    </Screen>
  );
}
