/** A string is always text. An amount is a decimal string, as in `86.40`. */
export type Cell = string | number | { amount: string } | null;

// Without it, Excel reads the file in the system's own encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r]/;
// These write a decimal point, yet their spreadsheets expect semicolons.
const SWISS_STYLE = /-(CH|LI)\b/i;

/** A file that opens in columns, with numbers as numbers, in a spreadsheet set to the locale. */
export function toCsv(rows: Cell[][], locale: string): string {
  const decimalMark = new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
  const separator = decimalMark === ',' || SWISS_STYLE.test(locale) ? ';' : ',';

  function write(cell: Cell) {
    if (typeof cell !== 'string')
      return typeof cell === 'number' ? cell : cell?.amount.replace('.', decimalMark);
    const text = cell.replace(FORMULA_START, "'$&");
    return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  }

  return BYTE_ORDER_MARK + rows.map(row => `${row.map(write).join(separator)}\r\n`).join('');
}
