import { readWeekdays } from '../cells/calendarNames';
import { readClock } from '../cells/clock';
import { readDate } from '../cells/date';
import { readScore } from '../cells/score';
import type { Row } from '../files/sheet';
import { SAMPLE_SIZE } from './column';

const MAX_DATE_WORDS = 9;
const TIME_IN_LINE =
  /(?:\bat |@ ?)?\b(\d\d?(?:[:.]\d\d)? ?[ap]m|\d\d?[:h]\d[05](?: uhr)?|\d\d?h)\b/i;

const trimMarks = (text: string) => text.replace(/^[ ,:|–—-]+|[ ,:|–—-]+$/g, '');

/** What follows a date may open like a part of it, as "at Sun Valley" and "Mt Eden" do. */
const mayOpenRest = (word = '') =>
  readWeekdays(word) ?? (/^[MP]t\.?$/.test(word) || /^(?:at|the|as?|las?|le|\W*)$/i.test(word));

/** How many of a line's first words are its date. */
function dateLength(words: string[]): number {
  // In "2, Jan Berg", a round and a name only look like a date.
  const needsYear = /^\d+,$/.test(words[0] ?? '');
  function isDate(length: number) {
    const date = readDate(words.slice(0, length).join(' '));
    return date?.strayWords === 0 && (date.year !== undefined || !needsYear);
  }
  let length = Math.min(words.length, MAX_DATE_WORDS);
  while (length > 0 && !isDate(length)) length--;
  while (length > 0 && mayOpenRest(words[length - 1]) && isDate(length - 1)) length--;
  return length;
}

/** Cuts a line as people type it, "Sat 14 March 8pm A vs B, Mill Lane", into its cells. */
export function splitLine(row: Row): Row {
  const typed = row.cells.filter(Boolean).slice(0, 6).join(', ').split(' ');
  const hasBullet = /^(?:[-*•]|\d+[.)])$/.test(typed[0] ?? '') && dateLength(typed) === 0;
  const words = hasBullet ? typed.slice(1) : typed;
  const length = dateLength(words);
  const rest = words.slice(length).join(' ');
  const [written = '', time = ''] = TIME_IN_LINE.exec(rest) ?? [];
  const others = (readClock(time) ? rest.replace(written, ', ') : rest).split(', ').map(trimMarks);
  return { ...row, cells: [words.slice(0, length).join(' '), time, ...others.filter(Boolean)] };
}

function headingDate({ cells }: Row): string | undefined {
  const [only = '', ...others] = cells.filter(Boolean);
  if (others.length > 0) return undefined;
  return [only, ...only.split(/ [-–] |: /, 3)].find(part => readDate(part)?.strayWords === 0);
}

const isAlone = ({ cells }: Row) => cells.filter(Boolean).length === 1;
const isOwnDate = (cell: string) => readDate(cell) && !readScore(cell) && !readClock(cell);

/** Where each day's matches stand under a heading with the date, gives them that date as a last cell. */
export function withHeadingDates(rows: Row[]): Row[] {
  const headings = rows.map(headingDate);
  if (!headings.some(Boolean)) return rows;
  const matches = rows
    .filter((row, index) => !headings[index] && (!isAlone(row) || row.cells.some(isOwnDate)))
    .slice(0, SAMPLE_SIZE);
  const dated = matches.filter(row => row.cells.some(isOwnDate));
  if (dated.length * 4 > matches.length) return rows;

  const width = Math.max(...rows.map(row => row.cells.length));
  const headingColumn = rows[headings.findIndex(Boolean)]?.cells.findIndex(Boolean) ?? 0;
  let date = '';
  return rows.flatMap((row, index): Row[] => {
    const isNote = width > 3 && isAlone(row) && Boolean(row.cells[0] || row.cells[headingColumn]);
    // Any other heading, such as "To be arranged", ends the day above it.
    const endsDay = isNote && row.cells[headingColumn] && !headings[index - 1];
    date = headings[index] ?? (endsDay ? '' : date);
    if (headings[index] || isNote) return [];
    const cells = Array.from({ length: width }, (_, column) => row.cells[column] ?? '');
    // A date of the row's own may be the one that it moved to, or from.
    const flaw = cells.some(isOwnDate) ? 'bad_date' : row.flaw;
    return [{ ...row, flaw, cells: [...cells.map(cell => (isOwnDate(cell) ? '' : cell)), date] }];
  });
}
