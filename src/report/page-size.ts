import type { PrintDocument } from "@/services/printer";

type PageSize = Pick<PrintDocument, "pageWidth" | "pageHeight">;

const A4: PageSize = { pageWidth: 595, pageHeight: 842 };
const LETTER: PageSize = { pageWidth: 612, pageHeight: 792 };

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = new Set("BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "));

/** Returns the paper size of `regionCode`, in points. */
export function getPageSize(regionCode: string | undefined): PageSize {
  return regionCode && LETTER_REGION_CODES.has(regionCode) ? LETTER : A4;
}
