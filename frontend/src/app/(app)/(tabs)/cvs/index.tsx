import { useTranslation } from "react-i18next";

import { CvList } from "@/components/cvs/CvList";
import { useCvListFooter } from "@/components/cvs/useCvListFooter";
import { Screen } from "@/components/ui";

export default function CvsRoute() {
  const { t } = useTranslation();
  const footer = useCvListFooter();
  return (
    <Screen variant="tab" title={t("common.tabs.cvs")} isScrollable={false} footer={footer}>
      <CvList />
    </Screen>
  );
}
