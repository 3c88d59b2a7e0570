import { useMemo } from "react";

import type { CoverLetter } from "@/api/coverLetters";
import { getFormatLocale, isSupportedLanguage } from "@/locales/languages";
import { usePaperSize, useTemplateId } from "@/queries/exportSettings";
import { createPdfExport } from "@/services/pdfExport";
import { getDocumentLabels } from "@/templates/documentLabels";
import { renderLetterHtml } from "@/templates/letter";
import type { PageSetup } from "@/templates/page";

function createDateFormat(language: string): Intl.DateTimeFormat {
  const locale = isSupportedLanguage(language) ? getFormatLocale(language) : language;
  return new Intl.DateTimeFormat(locale, { day: "numeric", month: "long", year: "numeric" });
}

/** The letter is dated today, and uses the template of its CV. */
export function useLetterPdf(letter: CoverLetter) {
  const { paperSize } = usePaperSize();
  const templateId = useTemplateId(letter.cvId);
  const dateFormat = useMemo(() => createDateFormat(letter.language), [letter.language]);

  const renderHtml = (setup: PageSetup) =>
    renderLetterHtml({ ...letter, date: dateFormat.format(new Date()) }, templateId, setup);
  const nameParts = [letter.senderName, getDocumentLabels(letter.language).letter, letter.company];
  return {
    previewHtml: renderHtml({ paperSize }),
    pdfExport: createPdfExport({ nameParts, paperSize, renderHtml }),
  };
}
