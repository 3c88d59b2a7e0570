import { unparse } from "papaparse";

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's default pattern misses multi-line cells, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Spreadsheets split columns at semicolons in the regions whose `decimalSeparator` is a comma. */
export function formatCsv(rows: string[][], decimalSeparator: string | null): string {
  const delimiter = decimalSeparator === "," ? ";" : ",";
  return (
    BYTE_ORDER_MARK + unparse(rows, { delimiter, quotes: true, escapeFormulae: FORMULA_PATTERN })
  );
}
