import { IMPORT_LIMITS } from '@turnout/core/imports/preview';
import { refuse } from '@turnout/core/refusal';
import Papa from 'papaparse';

import { filledRows, refuseTooManyRows, type Sheet } from './sheet';

const DELIMITERS = ['\t', ';', '|', ','];
const MAX_LINES = IMPORT_LIMITS.rows * 4;

/** Papa's own guess is thrown by titles and headings, so go by how wide the wider rows get. */
function delimiterOf(text: string): string {
  const opening = text.slice(0, 50_000);
  const widths = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, skipEmptyLines: 'greedy' });
    return data.map(cells => cells.length).sort((a, b) => b - a)[Math.floor(data.length / 4)] ?? 0;
  });
  return DELIMITERS[widths.indexOf(Math.max(...widths))] ?? ',';
}

/** A spreadsheet may save a million rows of bare delimiters under the data. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\n '.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

/** Text copied from a PDF or an e-mail lines its columns up with spaces. */
function withTabsForGaps(text: string): string {
  const lines = text.slice(0, 2000).split('\n').filter(Boolean);
  const aligned = lines.filter(
    line => !/[\t;|]|,.*,/.test(line) && line.split(/[^ ,] {2,}[^ ,]/).length > 2,
  );
  return aligned.length > lines.length / 2 ? text.replace(/ {2,}/g, '\t') : text;
}

export function readDelimited(given: string): Sheet {
  const saved = withTabsForGaps(given);
  const delimiter = delimiterOf(saved);
  // A quotation mark opens a field only straight after the delimiter.
  const text = withoutEmptyEnd(saved).replace(new RegExp(`([${delimiter}]) {1,20}"`, 'g'), '$1"');
  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: MAX_LINES });
  const badQuote = errors.find(error => error.type === 'Quotes');
  if (badQuote) refuse('quote_unclosed', { row: (badQuote.row ?? 0) + 1 });
  if (meta.truncated) refuseTooManyRows();
  return { name: '', rows: filledRows(data) };
}
