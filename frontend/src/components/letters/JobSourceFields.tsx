import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { JobDescriptionPicker } from "@/components/match/JobDescriptionPicker";
import { JobPostFields } from "@/components/match/JobPostFields";
import { SegmentedControl } from "@/components/ui";
import { useJobDescriptionListQuery } from "@/queries/jobDescriptions";

import { JOB_SOURCES, type NewLetterValues } from "./newLetterValues";

export function JobSourceFields() {
  const { t } = useTranslation();
  const { values, touched, errors, setFieldValue } = useFormikContext<NewLetterValues>();
  const { data: savedJobs = [] } = useJobDescriptionListQuery();
  const isSavedSource = values.jobSource === "saved";
  return (
    <View className="gap-4">
      {(isSavedSource || savedJobs.length > 0) && (
        <SegmentedControl
          label={t("letters.new.jobSource")}
          options={JOB_SOURCES.map((value) => ({
            value,
            label: t(`letters.new.jobSources.${value}`),
          }))}
          value={values.jobSource}
          onChange={(jobSource) => void setFieldValue("jobSource", jobSource)}
        />
      )}
      {isSavedSource ? (
        <JobDescriptionPicker
          value={values.jobDescriptionId || null}
          error={touched.jobDescriptionId ? errors.jobDescriptionId : undefined}
          onChange={(id) => void setFieldValue("jobDescriptionId", id)}
        />
      ) : (
        <JobPostFields />
      )}
    </View>
  );
}
