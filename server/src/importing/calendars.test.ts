import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calendarOf, event, lines, preview, reading } from '../../../test/support/schedules';

const match = (...properties) => event('SUMMARY:Thursday FC vs Rovers', ...properties);
const atHome = (...times) => times.map(time => `${time} H Rovers`);

test('finds the teams, the side and the score in a title', async () => {
  const cases = [
    { 'Match 🏐 ROVERS 1 / THURSDAY FC': 'A ROVERS 1' },
    { 'Rovers U15 vs. Thursday FC (4:0)': 'A Rovers U15 0-4' },
    { '[Cup] Rovers (2) - (3) Thursday FC': 'A Rovers 3-2' },
    { 'Thursday FC 2 x 1 Grêmio Norte': 'H Grêmio Norte 2-1' },
    { 'Round 3: Thursday FC v SV - Nord V | Mill Lane': 'H SV - Nord V' },
    { 'U12 - Rovers 2 - Thursday FC - League Cup': 'A Rovers 2' },
    { 'Thursday FC vs Rovers (Away)': 'A Rovers' },
    { 'Thursday FC vs Rovers (W) (15:00)': 'H Rovers (W)' },
    { '[A] Rovers': 'A Rovers', 'Game vs City': 'H City', '@ Albion': 'A Albion' },
    { 'Thursday FC - Elite Training Academy': 'H Elite Training Academy' },
    { 'Auswärtsspiel gegen Rovers': 'A Rovers' },
    { 'Match Thursday FC - Rovers': 'H Rovers', 'Match City - Thursday FC': 'A City' },
    { 'Thursday FC vs Rovers - Park': 'H Rovers', 'Rovers vs Thursday FC at Dome': 'A Rovers' },
    { 'Blau-Weiß-Thursday FC\\, Kreisliga': 'A Blau-Weiß', 'Thursday FC-SV Nord': 'H SV Nord' },
  ];
  for (const titles of cases) {
    const file = calendarOf(
      ...Object.keys(titles).map(title => event(`SUMMARY:${title}`, 'DTSTART:20261114T150000')),
    );
    assert.deepEqual(
      await reading(file),
      Object.values(titles).map(rest => `2026-11-14 15:00 ${rest}`),
    );
  }
});

test('does not take the numbers of two teams for a score', async () => {
  const file = calendarOf(
    event('SUMMARY:Nord 04 - 1. FC Süd', 'DTSTART:20261114T150000'),
    event('SUMMARY:Nord 04 - 96 West', 'DTSTART:20261121T150000'),
    event('SUMMARY:Ost - Nord 04', 'DTSTART:20261128T150000'),
  );
  assert.deepEqual(await reading(file, { teamName: 'Nord 04' }), [
    '2026-11-14 15:00 H 1. FC Süd',
    '2026-11-21 15:00 H 96 West',
    '2026-11-28 15:00 A Ost',
  ]);
});

test('reads each way to give a zone', async () => {
  const described = lines(
    'BEGIN:VTIMEZONE',
    'TZID:Club Time',
    'BEGIN:STANDARD',
    'DTSTART:19700101T000000',
    'TZOFFSETFROM:+0300',
    'TZOFFSETTO:+0300',
    'END:STANDARD',
    'END:VTIMEZONE',
  );
  for (const start of [
    ':20270703T150000',
    ':20270703T140000Z',
    ';TZID=Europe/Berlin:20270703T160000',
    ';TZID=Club Time:20270703T170000',
  ])
    assert.deepEqual(
      await reading(calendarOf(described, match(`DTSTART${start}`))),
      atHome('2027-07-03 14:00'),
      start,
    );

  const unknown = calendarOf(match('DTSTART;TZID=GMT Standard Time:20270703T150000'));
  assert.deepEqual(await reading(unknown), ['? timeZone']);
  assert.deepEqual(
    await reading(unknown, { answers: { timeZone: 'Europe/London' } }),
    atHome('2027-07-03 14:00'),
  );
});

test('reports all-day, cancelled, undated and other events', async () => {
  const file = calendarOf(
    match('DTSTART:20270206T150000', 'DESCRIPTION:A line', 'that was never folded', ''),
    match('DTSTART;VALUE=DATE:20270213'),
    match('DTSTART:20270220T150000', 'STATUS:CANCELLED'),
    event('SUMMARY:POSTPONED Thursday FC vs City', 'DTSTART:20270227T150000'),
    match('DTSTART:soon'),
    event('SUMMARY:Thursday FC - Picture day', 'DTSTART:20270215T190000'),
    event('SUMMARY:Training - Main hall', 'DTSTART:20270216T190000'),
  );
  assert.deepEqual(await reading(file), [
    '2027-02-06 15:00 H Rovers',
    '! no_time',
    '! cancelled',
    '! postponed',
    '! no_date',
    '! not_a_match',
    '! not_a_match',
  ]);
});

test('expands a repeat across a clock change, with its exceptions', async () => {
  const file = calendarOf(
    match(
      'UID:a',
      'DTSTART;TZID=Europe/London:20270311T200000',
      'RRULE:FREQ=WEEKLY;COUNT=4',
      'EXDATE;TZID=Europe/London:20270318T200000',
    ),
    match(
      'UID:a',
      'RECURRENCE-ID;TZID=Europe/London:20270325T200000',
      'DTSTART;TZID=Europe/London:20270326T180000',
    ),
    event('SUMMARY:Training', 'DTSTART:20270105T190000', 'RRULE:FREQ=WEEKLY'),
  );
  assert.deepEqual(await reading(file), [
    ...atHome('2027-03-11 20:00', '2027-03-26 18:00', '2027-04-01 19:00'),
    '! not_a_match',
  ]);
  assert.equal(new Set((await preview(file)).matches.map(each => each.importId)).size, 3);
});

test('ends a repeat on its last day, also in a zone that the file only names', async () => {
  const file = calendarOf(
    match(
      'DTSTART;TZID=Europe/Berlin:20270204T200000',
      'RRULE:FREQ=WEEKLY;UNTIL=20270218T190000Z',
      'EXDATE:20270211T190000Z',
    ),
  );
  assert.deepEqual(await reading(file), atHome('2027-02-04 19:00', '2027-02-18 19:00'));
});

test('keeps repeats within bounds', async () => {
  const repeating = rule => calendarOf(match('DTSTART:20270114T200000', `RRULE:${rule}`));
  assert.equal((await preview(repeating('FREQ=WEEKLY'))).matches.length, 53);
  assert.deepEqual(await reading(repeating('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')), [
    '! odd_repeat',
  ]);
  await assert.rejects(preview(repeating('FREQ=SECONDLY')), { code: 'too_many_rows' });
  await assert.rejects(preview(calendarOf(...Array(5001).fill(match()))), {
    code: 'too_many_rows',
  });
});

test('cuts titles at a dot where one team stands in most of them', async () => {
  const file = calendarOf(
    event('DTSTART:20270213T150000Z', 'SUMMARY:Thursday FC · Saint-Denis'),
    event('DTSTART:20270220T150000Z', 'SUMMARY:City · Thursday FC'),
  );
  assert.deepEqual(await reading(file), [
    '2027-02-13 15:00 H Saint-Denis',
    '2027-02-20 15:00 A City',
  ]);
});
