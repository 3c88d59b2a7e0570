import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { ListRow, useToast } from "@/components/ui";
import { getUrlHost } from "@/utils/jobUrl";

export function JobLinkRow({ url }: { url: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showFailure = () => showToast({ tone: "danger", message: t("jobs.detail.openPostFailed") });
  return (
    <ListRow
      icon="open-outline"
      title={t("jobs.detail.openPost")}
      subtitle={getUrlHost(url)}
      onPress={() => void openURL(url).catch(showFailure)}
    />
  );
}
