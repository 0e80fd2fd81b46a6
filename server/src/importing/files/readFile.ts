import { Refusal, refuse } from '@turnout/core/refusal';
import chardet from 'chardet';
import iconv from 'iconv-lite';

import { readCalendar } from './calendar';
import { readDelimited } from './delimited';
import type { Sheet } from './sheet';
import { readWorkbook } from './workbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const OTHER_TEXT_FORMAT = /^\s*(?:%PDF|<[!?a-z]|\{|\[\s*\{)/i;
const MAX_CONTROL_SHARE = 0.03;

function isOtherFormat(text: string): boolean {
  const opening = text.slice(0, 2000);
  const controls = opening.match(/[^\P{Cc}\s]/gu) ?? [];
  return OTHER_TEXT_FORMAT.test(opening) || controls.length > opening.length * MAX_CONTROL_SHARE;
}

function readText(saved: string, now: string): Sheet {
  const text = saved.replace(/\r\n?/g, '\n');
  if (isOtherFormat(text)) refuse('file_type_unknown');
  if (/^(?:https?|webcal):\/\/\S+$/i.test(text.trim())) refuse('link_not_file');
  const calendarStart = text.search(/^BEGIN:VCALENDAR/im);
  return calendarStart < 0 ? readDelimited(text) : readCalendar(text.slice(calendarStart), now);
}

async function readSheets(file: Uint8Array | string, now: string): Promise<Sheet[]> {
  if (typeof file === 'string') return [readText(file, now)];
  if (ZIP_SIGNATURE.equals(file.subarray(0, 4))) return readWorkbook(file);
  return [readText(iconv.decode(file, chardet.detect(file) ?? 'utf8'), now)];
}

/** The sheets of a file or of pasted text. Its content tells the format, since names mislead. */
export async function readFile(file: Uint8Array | string, now: string): Promise<Sheet[]> {
  const sheets = await readSheets(file, now).catch(error => {
    throw error instanceof Refusal ? error : new Refusal('file_damaged');
  });
  const filled = sheets.filter(sheet => sheet.rows.length > 0);
  return filled.length > 0 ? filled : refuse('file_empty');
}
