import { getLanguageDirection } from "@/utils/textDirection";

import { PAGE_MARGINS, PAPER_SIZES, type PaperSize } from "./paper";
import { escapeHtml } from "./text";
import { getTypographyCss } from "./typography";

const PIXELS_PER_POINT = 96 / 72;

/** Ligatures, letter spacing, hyphenation and case changes all alter a PDF's extracted text. */
const RESET_CSS = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    background: #fff;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body { font-variant-ligatures: no-common-ligatures; overflow-wrap: break-word; }
  :lang(ko) { word-break: keep-all; }
`;

export interface PageSetup {
  paperSize: PaperSize;
  /** True if the print engine applies `PAGE_MARGINS` itself, so that CSS must not add them. */
  hasNativeMargins?: boolean;
}

interface PageContent {
  title: string;
  language: string;
  css: string;
  bodyHtml: string;
}

/** Returns a complete HTML document that loads nothing. On a screen it is as wide as the paper. */
export function renderPage(
  { title, language, css, bodyHtml }: PageContent,
  { paperSize, hasNativeMargins = false }: PageSetup,
): string {
  const { width, height } = PAPER_SIZES[paperSize];
  const { top, right, bottom, left } = PAGE_MARGINS;
  const margins = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  const pageRule = `@page { size: ${width}pt ${height}pt; margin: ${margins}; }`;
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}" dir="${getLanguageDirection(language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${Math.round(width * PIXELS_PER_POINT)}">
<meta name="color-scheme" content="only light">
<title>${escapeHtml(title)}</title>
<style>
  ${hasNativeMargins ? "" : pageRule}
  ${RESET_CSS}
  @media screen { body { padding: ${margins}; } }
  ${getTypographyCss(language)}
  ${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
