import Papa from 'papaparse';

/** Text is kept as text in a spreadsheet; numbers and `literal` are converted. */
export type CsvCell = string | number | { literal: string };

/** Without it, Excel reads a UTF-8 file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Text that a spreadsheet would turn into a number, a date or a time. */
const NUMERIC_PATTERN = /^\s*\d[\d\s.,:/%-]*(e[+-]?\d+)?$/i;

/**
 * Writes a file for Excel, which expects semicolons between cells wherever
 * numbers have a decimal comma.
 */
export function writeCsv(rows: CsvCell[][], usesDecimalComma: boolean): string {
  function formatCell(cell: CsvCell): string {
    if (typeof cell === 'number') {
      return usesDecimalComma ? String(cell).replace('.', ',') : String(cell);
    }
    if (typeof cell !== 'string') {
      return cell.literal;
    }
    return FORMULA_PATTERN.test(cell) || NUMERIC_PATTERN.test(cell)
      ? `'${cell}`
      : cell;
  }

  const text = Papa.unparse(
    rows.map(row => row.map(formatCell)),
    {
      delimiter: usesDecimalComma ? ';' : ',',
      // Unquoted, another region's delimiter could start a cell with a formula.
      quotes: (value: string) => /[,;\t]/.test(value),
    },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
