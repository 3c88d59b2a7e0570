import { useTranslation } from "react-i18next";

import { Button, OptionSheet, useToast } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { useJobDescriptionListQuery } from "@/queries/jobDescriptions";
import { EMPTY_JOB_POST, type JobPost } from "@/queries/jobPostDraft";

import { createJobDescriptionOption } from "./jobDescriptionOption";

interface JobPostMenuProps {
  post: JobPost;
  onReplace: (post: JobPost) => void;
}

/** Clears the post or, only once it is empty, offers the saved ones, so no text is overwritten. */
export function JobPostMenu({ post, onReplace }: JobPostMenuProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const showToast = useToast();
  const sheet = useDisclosure();
  const { data: savedJobs = [] } = useJobDescriptionListQuery();

  function clearPost() {
    onReplace(EMPTY_JOB_POST);
    showToast({
      tone: "info",
      message: t("match.form.cleared"),
      action: { label: t("common.undo"), onPress: () => onReplace(post) },
    });
  }

  if (post.text !== "") {
    return (
      <Button variant="text" size="compact" label={t("match.form.clear")} onPress={clearPost} />
    );
  }
  if (savedJobs.length === 0) return null;
  return (
    <>
      <Button
        variant="text"
        size="compact"
        label={t("match.form.savedJobs")}
        onPress={sheet.open}
      />
      <OptionSheet
        isSearchable
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("match.form.savedJobs")}
        options={savedJobs.map((job) => createJobDescriptionOption(job, formatters))}
        value={null}
        onChange={(id) => onReplace(savedJobs.find((job) => job.id === id) ?? post)}
      />
    </>
  );
}
