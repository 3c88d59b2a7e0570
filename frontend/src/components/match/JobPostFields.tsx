import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField } from "@/components/ui";
import { MAX_JOB_TEXT_LENGTH } from "@/constants/cvs";

/** Edits `text`, `title` and `company` of the enclosing Formik form. */
export function JobPostFields() {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <FormTextField
        name="text"
        label={t("match.form.text")}
        placeholder={t("match.form.textPlaceholder")}
        multiline
        autoCorrect={false}
        characterLimit={MAX_JOB_TEXT_LENGTH}
        style={{ minHeight: 144 }}
      />
      <FormTextField
        name="title"
        label={t("match.form.title")}
        icon="briefcase-outline"
        autoCapitalize="words"
      />
      <FormTextField
        name="company"
        label={t("match.form.company")}
        icon="business-outline"
        autoCapitalize="words"
      />
    </View>
  );
}
