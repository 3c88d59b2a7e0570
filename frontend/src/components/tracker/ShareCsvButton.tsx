import { parseISO } from "date-fns/parseISO";
import { useLocales } from "expo-localization";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { Application } from "@/api/applications";
import { useFileExport } from "@/components/export/useFileExport";
import { IconButton } from "@/components/ui";
import { formatIsoDate, getStageDate } from "@/utils/applications";
import { formatCsv } from "@/utils/csv";
import { createFileName } from "@/utils/fileName";

function buildRows(applications: Application[], t: TFunction): string[][] {
  const columns: [heading: string, getCell: (application: Application) => string][] = [
    [t("tracker.fields.company"), ({ company }) => company],
    [t("tracker.fields.title"), ({ title }) => title],
    [t("tracker.fields.stage"), ({ stage }) => t(`tracker.stages.${stage}`)],
    [t("tracker.fields.appliedAt"), ({ appliedAt }) => appliedAt],
    [
      t("tracker.csv.stageChangedAt"),
      (application) => formatIsoDate(parseISO(getStageDate(application))),
    ],
    [t("tracker.fields.jobUrl"), ({ jobUrl }) => jobUrl],
    [t("tracker.fields.notes"), ({ notes }) => notes],
  ];
  return [
    columns.map(([heading]) => heading),
    ...applications.map((application) => columns.map(([, getCell]) => getCell(application))),
  ];
}

export function ShareCsvButton({ applications }: { applications: Application[] }) {
  const { t } = useTranslation();
  const [{ decimalSeparator }] = useLocales();
  const { shareFile, isSharing } = useFileExport();

  function shareCsv() {
    shareFile({
      fileName: createFileName([t("common.appName"), t("tracker.csv.fileName")], "csv"),
      mimeType: "text/csv",
      writeFile: (file) => file.write(formatCsv(buildRows(applications, t), decimalSeparator)),
    });
  }

  return (
    <IconButton
      icon="share-outline"
      variant="filled"
      label={t("tracker.csv.share")}
      isDisabled={isSharing}
      onPress={shareCsv}
    />
  );
}
