/** Dimensions in points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

/** Margins in points. */
export const PAGE_MARGINS = { top: 48, right: 52, bottom: 48, left: 52 } as const;

export type PaperSize = keyof typeof PAPER_SIZES;

const LETTER_REGIONS = new Set("BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "));

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getRegionPaperSize(regionCode: string | null): PaperSize {
  return regionCode && LETTER_REGIONS.has(regionCode) ? "letter" : "a4";
}
