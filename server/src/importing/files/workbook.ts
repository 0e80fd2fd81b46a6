import { IMPORT_LIMITS } from '@turnout/core/imports/preview';
import { refuse } from '@turnout/core/refusal';
import { HOUR, millisecondsBetween, MINUTE } from '@turnout/core/time/instants';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { filledRows, refuseTooManyRows, type Sheet } from './sheet';

// Deflate packs a thousand to one at most, so one step cannot unpack to much over the limit.
const UNPACK_STEP = 4096;
const MAX_PARTS = 1000;
const MAX_CELLS = 5_000_000;

/** Counts the bytes as they come out, since the sizes that an archive states may be false. */
function unpack(archive: Uint8Array): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let size = 0;
  const unzip = new Unzip(part => {
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      if (size > IMPORT_LIMITS.bytes || parts.size > MAX_PARTS)
        refuse('unpacked_too_large', { megabytes: IMPORT_LIMITS.megabytes });
      chunks.push(chunk);
      if (isLast) parts.set(part.name, Buffer.concat(chunks));
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += UNPACK_STEP)
    unzip.push(archive.subarray(at, at + UNPACK_STEP), at + UNPACK_STEP >= archive.length);
  return parts;
}

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The library fills a grid up to the farthest value, which a tiny file can put very far out. */
function gridSize(xml: string): number {
  const addressed =
    /<(?:\w+:)?(?:row|c)\s[^<>]*?\br\s*=\s*["']([A-Z]*)([^"'<>]*)["']([^<>]*)>(<\/)?/g;
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [, letters = '', digits, rest = '', closing] of xml.matchAll(addressed)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (closing || rest.endsWith('/')) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
  }
  return lastRow + rows * columns;
}

/** Dates arrive as the wall time in UTC, and a time alone as one on the first day of Excel's era. */
function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const written = new Date(Math.round(value.getTime() / MINUTE) * MINUTE).toJSON();
  if (!written) return '';
  const [date, time] = [written.slice(0, 10), written.slice(11, 16)];
  if (date < '1905') {
    // A score such as 31:28 is kept as that many hours and minutes.
    const hours = millisecondsBetween(date < '1904' ? '1899-12-30' : '1904-01-01', written) / HOUR;
    return `${Math.floor(hours)}${time.slice(2)}`;
  }
  return time === '00:00' ? date : `${date} ${time}`;
}

export async function readWorkbook(archive: Uint8Array): Promise<Sheet[]> {
  const parts = unpack(archive);
  if (![...parts.keys()].some(name => name.startsWith('xl/'))) refuse('file_type_unknown');
  const cells = [...parts.values()].reduce((sum, part) => sum + gridSize(part.toString()), 0);
  if (Number.isNaN(cells)) refuse('file_damaged');
  if (cells > MAX_CELLS) refuseTooManyRows();

  const checked = zipSync(Object.fromEntries(parts), { level: 0 });
  const sheets = await readExcelFile(new Blob([checked]));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: filledRows(data.map(values => values.map(cellText))),
  }));
}
