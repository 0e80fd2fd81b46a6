import { strToU8, zipSync } from 'fflate';

import { previewImport } from '../../server/src/importing/previewImport';

/** Previews a file for Thursday FC of London on 8 January 2027. Text is sent as its bytes. */
export function preview(file, { team = {}, calendar = [], ...fields } = {}) {
  return previewImport(
    { file: Buffer.from(file), teamName: 'Thursday FC', ...fields },
    {
      team: { name: 'Thursday FC', sport: 'soccer', timeZone: 'Europe/London', ...team },
      calendar,
      now: '2027-01-08T12:00:00.000Z',
    },
  );
}

/** A match on one line: `2027-03-13 15:00 H Rovers 2-1 @Mill Lane`, with the time in UTC. */
export function brief({ startsAt, isHome, opponent, teamScore, opponentScore, venueName }) {
  const score = teamScore !== undefined && `${teamScore}-${opponentScore}`;
  const when = startsAt.slice(0, 16).replace('T', ' ');
  return [when, isHome ? 'H' : 'A', opponent, score, venueName && `@${venueName}`]
    .filter(Boolean)
    .join(' ');
}

/** What a preview says: its matches, then `! reason` for each skipped row and `? id` for each question. */
export async function reading(file, options = {}) {
  const { matches, skipped, questions } = await preview(file, options);
  return [
    ...matches.map(brief),
    ...skipped.map(({ reason }) => `! ${reason}`),
    ...questions.map(({ id }) => `? ${id}`),
  ];
}

export const lines = (...rows) => rows.join('\n');

export const event = (...properties) => lines('BEGIN:VEVENT', ...properties, 'END:VEVENT');

export const calendarOf = (...parts) =>
  lines('BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', '').replaceAll('\n', '\r\n');

function cellXml(value, address) {
  if (typeof value === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${address}" s="${value.serial ? 1 : 0}"><v>${value.serial ?? value}</v></c>`;
}

function sheetXml(rows) {
  const cells = (values, row) => values.map((value, at) => cellXml(value, 'ABCDEFGH'[at] + row));
  const body = rows.map(
    (values, at) => `<row r="${at + 1}">${cells(values, at + 1).join('')}</row>`,
  );
  return `<worksheet><sheetData>${body.join('')}</sheetData></worksheet>`;
}

/** An XLSX file from rows by sheet name. `{ serial }` is a cell formatted as a date. */
export function workbookOf(sheets, otherParts = {}) {
  const schema = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = write => Object.keys(sheets).map(write).join('');
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${schema}/${type}" Target="${target}"/>`;
  const names = each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`);
  const links = each((_, at) => link(`s${at}`, 'worksheet', `worksheets/${at}.xml`));
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${schema}"><sheets>${names}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links}${link('f', 'styles', 'styles.xml')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [`xl/worksheets/${at}.xml`, sheetXml(rows)]),
    ),
    ...otherParts,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
