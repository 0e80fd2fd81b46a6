import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lines, preview, reading, workbookOf } from '../../../test/support/schedules';

const AWAY = '2026-11-14 15:00 A Rovers';
const scored = (cells, headers = 'Score') =>
  lines(`Date;Home;Away;${headers}`, `2026-11-14 15:00;Rovers;Thursday FC;${cells}`);
const workbookWith = serial =>
  workbookOf({
    Season: [
      ['Date', 'Home', 'Away', 'Score'],
      ['2026-11-14 15:00', 'Rovers', 'Thursday FC', { serial }],
    ],
  });

test('reports a score that a spreadsheet turned into a date', async () => {
  for (const file of [
    ...['02-Jan', '02/01/2026', '46024'].map(cell => scored(cell)),
    workbookWith(46024),
  ])
    assert.deepEqual(await reading(file), [AWAY, '! bad_score']);
  assert.match((await preview(scored('02-Jan'))).skipped[0].text, /Thursday FC · 02-Jan$/);
});

test('reads a score that a spreadsheet turned into a time', async () => {
  for (const file of [scored('31:28:00'), workbookWith((31 + 28 / 60) / 24)])
    assert.deepEqual(await reading(file), [`${AWAY} 28-31`]);
});

test("counts a volleyball match's sets from their points, and reports what gives no result", async () => {
  const volleyball = { team: { sport: 'volleyball' } };
  for (const file of [
    scored('25-20, 20-25, 9-15'),
    scored('1:2 25:20 20:25 9:15'),
    scored('25-20;20-25;9-15;', 'Set 1;Set 2;Set 3;Set 4'),
  ]) {
    assert.deepEqual(await reading(file, volleyball), [`${AWAY} 2-1`], file);
    assert.deepEqual(await reading(file), [AWAY, '! bad_score'], file);
  }
  assert.deepEqual(await reading(scored('54-60'), volleyball), [AWAY, '! bad_score']);
});

test('takes the result from winner and loser columns, and the side only from a mark', async () => {
  const unmarked = lines(
    'Date,Winner,Loser,Score',
    '2026-11-14 15:00,Thursday FC,Rovers,1-2',
    '2026-11-14 15:00,Rovers,Thursday FC,3-0',
  );
  assert.deepEqual(await reading(unmarked), [
    '2026-11-14 15:00 H Rovers 2-1',
    '2026-11-14 15:00 H Rovers 0-3',
  ]);

  const marked = lines(
    'Date,Winner/tie,,Loser/tie,PtsW,PtsL',
    '2026-11-07 15:00,Thursday FC,@,City,2,1',
    '2026-11-14 15:00,Rovers,,Thursday FC,3,0',
    '2026-11-21 15:00,Albion,@,Thursday FC,1,0',
  );
  assert.deepEqual(await reading(marked), [
    '2026-11-07 15:00 A City 2-1',
    `${AWAY} 0-3`,
    '2026-11-21 15:00 H Albion 0-1',
  ]);
});
