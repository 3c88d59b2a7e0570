import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Cv } from "@/api/cvs";
import { Banner, Button, Screen } from "@/components/ui";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useEditedCv } from "@/queries/cvDrafts";
import { usePaperSize, useSetTemplateId, useTemplateId } from "@/queries/exportSettings";
import { createPdfExport } from "@/services/pdfExport";
import { findCandidateName, renderCvHtml } from "@/templates/cv";
import { getDocumentLabels } from "@/templates/documentLabels";
import type { PageSetup } from "@/templates/page";
import { hasPlaceholder } from "@/utils/placeholder";

import { PagePreview } from "./PagePreview";
import { PaperSizeSheet } from "./PaperSizeSheet";
import { PdfActions } from "./PdfActions";
import { TemplatePicker } from "./TemplatePicker";

function PaperSizeButton() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const size = t(`export.paperSizes.${usePaperSize().paperSize}`);
  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        className="me-2"
        icon="document-outline"
        label={size}
        accessibilityLabel={t("export.currentPaperSize", { size })}
        onPress={sheet.open}
      />
      <PaperSizeSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

export function CvExport({ savedCv }: { savedCv: Cv }) {
  const { t } = useTranslation();
  const cv = useEditedCv(savedCv);
  const { paperSize } = usePaperSize();
  const templateId = useTemplateId(cv.id);
  const setTemplateId = useSetTemplateId(cv.id);
  const lines = cv.sections.flatMap((section) => section.items);
  const unfilledLines = lines.filter((line) => hasPlaceholder(line.text));
  const [firstUnfilledLine] = unfilledLines;

  const renderHtml = (setup: PageSetup) => renderCvHtml(cv, templateId, setup);
  // Employers see the file name, so the CV's private title is only the fallback.
  const candidateName = findCandidateName(cv);
  const nameParts = candidateName ? [candidateName, getDocumentLabels(cv.language).cv] : [cv.title];

  const footer = (
    <PdfActions
      primaryAction="share"
      pdfExport={createPdfExport({ nameParts, paperSize, renderHtml })}
      hasPlaceholder={unfilledLines.length > 0}
    />
  );
  return (
    <Screen title={t("export.title")} actions={<PaperSizeButton />} footer={footer}>
      {firstUnfilledLine && (
        <Banner
          tone="warning"
          message={t("export.placeholder.message", { count: unfilledLines.length })}
          action={{
            label: t("export.placeholder.action"),
            onPress: () => router.push(`/cv/${cv.id}/edit?lineId=${firstUnfilledLine.id}`),
          }}
        />
      )}
      <TemplatePicker cv={cv} paperSize={paperSize} value={templateId} onChange={setTemplateId} />
      <PagePreview html={renderHtml({ paperSize })} paperSize={paperSize} />
    </Screen>
  );
}
