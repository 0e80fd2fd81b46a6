import assert from 'node:assert/strict';
import { test } from 'node:test';

import { COLUMN_ROLES, importPreview } from '@turnout/core/imports/preview';
import { Refusal } from '@turnout/core/refusal';
import { createMatch } from '@turnout/core/writes/matches';
import { recordResult } from '@turnout/core/writes/result';
import fc from 'fast-check';

import { calendarOf, event, lines, preview, workbookOf } from '../../../test/support/schedules';

const FILES = [
  lines(
    'ID,Date,Time,Home,Away,Venue,Score',
    '1,17/10/2026,15:00,Thursday FC,Rovers,Park,2-1',
    '2,07/11/2026,8pm,City,Thursday FC,Dome,0:0',
  ),
  lines(
    'Datum;Gegner;H/A;Ergebnis',
    'Sa 17. Okt 15.30 Uhr;Rovers;H;2:1',
    '2026-11-07T20:00+01:00;@ City;A;W 3-0',
  ),
  lines(
    'Saturday 17 October 2026',
    '3pm Thursday FC 2-1 Rovers, Park',
    '7 Nov 20h30 City - Thursday FC',
  ),
  calendarOf(
    event(
      'UID:a',
      'SUMMARY:Cup: Thursday FC vs Rovers (2:1)',
      'DTSTART;TZID=Europe/Berlin:20261017T150000',
    ),
    event('SUMMARY:City at Thursday FC', 'DTSTART:20261107T200000Z', 'RRULE:FREQ=WEEKLY;COUNT=3'),
  ),
  workbookOf({
    Season: [
      ['Date', 'Opponent'],
      [{ serial: 46312.625 }, 'Rovers'],
    ],
  }),
].map(file => Buffer.from(file));

const SNIPPETS = [
  ...',;\t\n"()[]-:/@.\0',
  ...[
    ' vs ',
    ' - ',
    '0',
    '99',
    '1900',
    '31/02',
    '24:00',
    '+14:00',
    'Z',
    'pm',
    'TBC',
    '🏐',
    'İ',
    '__proto__',
  ],
  ...[
    ';BYMONTHDAY=31',
    ';INTERVAL=0',
    ';BYDAY=5MO',
    '\nEXDATE:',
    '\nRDATE:20270101T100000',
    '\nEND:VEVENT',
  ],
  ...['a', '1 ', ' - ', '(', 'a a', 'ﬃ', '😀'].map(part => part.repeat(200)),
];

const edit = fc.record({
  at: fc.nat(),
  cut: fc.nat(6),
  insert: fc.oneof(fc.constantFrom(...SNIPPETS), fc.uint8Array({ maxLength: 3 })),
});

const applyEdit = (bytes, { at, cut, insert }) => {
  const start = at % (bytes.length + 1);
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.from(insert),
    bytes.subarray(start + cut),
  ]);
};

const damagedFile = fc
  .tuple(fc.constantFrom(...FILES), fc.array(edit, { maxLength: 5 }))
  .map(([file, edits]) => edits.reduce(applyEdit, file));

const anyColumns = fc.dictionary(fc.constantFrom(...COLUMN_ROLES), fc.option(fc.nat(8)), {
  maxKeys: 2,
});
const answers = {
  dateOrder: 'dayFirst',
  year: '2026',
  time: '15:00',
  hours: 'evening',
  timeZone: 'UTC',
};

test('any file gives a refusal, or matches that can be saved and that a second import finds', async () => {
  let read = 0;
  const property = fc.asyncProperty(damagedFile, anyColumns, async (file, columns) => {
    const first = await preview(file, { answers, columns }).catch(error => {
      if (!(error instanceof Refusal) || error.status >= 500) throw error;
    });
    if (!first) return;
    const calendar = importPreview.parse(first).matches.map((match, index) => {
      const result = match.teamScore !== undefined && recordResult.body.parse(match);
      const status = result ? 'finished' : 'scheduled';
      return { id: String(index), status, ...createMatch.body.parse(match), ...result };
    });
    read += calendar.length;
    const second = await preview(file, { answers, columns, calendar });
    assert.deepEqual([second.matches, second.updates], [[], []]);
  });
  await fc.assert(property, { seed: 8, numRuns: Number(process.env.FUZZ_RUNS ?? 500) });
  assert.ok(read > 150);
});
