import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { FileExport } from "@/services/fileExport";
import type { PageSetup } from "@/templates/page";
import { PAGE_MARGINS, PAPER_SIZES, type PaperSize } from "@/templates/paper";
import { createFileName } from "@/utils/fileName";

interface PdfOptions {
  nameParts: string[];
  paperSize: PaperSize;
  renderHtml: (setup: PageSetup) => string;
}

export function createPdfExport({ nameParts, paperSize, renderHtml }: PdfOptions): FileExport {
  return {
    fileName: createFileName(nameParts, "pdf"),
    mimeType: "application/pdf",
    async writeFile(destination) {
      const { uri } = await printToFileAsync({
        // iOS applies the `margins` option; Android ignores it and applies the CSS `@page` rule.
        html: renderHtml({ paperSize, hasNativeMargins: Platform.OS === "ios" }),
        margins: PAGE_MARGINS,
        // Without `textZoom`, Android scales the document by the system font size.
        textZoom: 100,
        ...PAPER_SIZES[paperSize],
      });
      await new File(uri).move(destination);
    },
  };
}
