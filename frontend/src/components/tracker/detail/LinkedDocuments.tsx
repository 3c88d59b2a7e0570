import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Application } from "@/api/applications";
import { JobLinkRow } from "@/components/jobs/JobLinkRow";
import { getLetterTitle } from "@/components/letters/letterTitle";
import { ListRow, Section } from "@/components/ui";
import { useCoverLetterListQuery } from "@/queries/coverLetters";
import { useCvListQuery } from "@/queries/cvs";

export function LinkedDocuments({ application }: { application: Application }) {
  const { t } = useTranslation();
  const cv = useCvListQuery().data?.find(({ id }) => id === application.cvId);
  const letter = useCoverLetterListQuery().data?.find(({ id }) => id === application.coverLetterId);
  const interviewParams = {
    role: application.title,
    cvId: cv?.id,
    jobDescriptionId: application.jobDescriptionId ?? undefined,
  };
  return (
    <Section title={t("tracker.detail.documents")}>
      {application.jobUrl !== "" && <JobLinkRow url={application.jobUrl} />}
      {cv && (
        <ListRow
          icon="document-text-outline"
          title={t("tracker.fields.cv")}
          subtitle={cv.title}
          onPress={() => router.push(`/cv/${cv.id}`)}
        />
      )}
      {letter && (
        <ListRow
          icon="mail-outline"
          title={t("tracker.fields.coverLetter")}
          subtitle={getLetterTitle(letter, t)}
          onPress={() => router.push(`/letter/${letter.id}`)}
        />
      )}
      {(!cv || !letter) && (
        <ListRow
          icon="attach"
          title={t("tracker.detail.linkDocuments")}
          onPress={() => router.push(`/application/${application.id}/edit`)}
        />
      )}
      <ListRow
        icon="mic-outline"
        title={t("match.shortcuts.interview")}
        onPress={() => router.push({ pathname: "/interview/new", params: interviewParams })}
      />
    </Section>
  );
}
