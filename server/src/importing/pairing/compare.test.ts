import assert from 'node:assert/strict';
import { test } from 'node:test';

import { brief, lines, preview } from '../../../../test/support/schedules';

const file = rows => lines('ID,Date,Opponent,Venue,Score', ...rows);

/** Imports the `first` rows, then tells what the `second` would do. */
async function again(first, second) {
  const { matches: saved } = await preview(file(first));
  const calendar = saved.map((match, index) => ({
    ...match,
    id: `#${index}`,
    status: match.teamScore === undefined ? 'scheduled' : 'finished',
  }));
  const { matches, updates, unchanged } = await preview(file(second), { calendar });
  return [
    ...matches.map(match => `new ${brief(match)}`),
    ...updates.map(
      ({ kind, isSure, matchId, match }) =>
        `${kind}${isSure ? '' : '?'} ${matchId} ${brief(match)}`,
    ),
    `${unchanged.length} unchanged`,
  ];
}

test('the same file again adds nothing, and a double-header stays two matches', async () => {
  const rows = [
    ',2027-02-13 15:00,Rovers (H)',
    ',2027-02-13 15:00,Rovers (A)',
    ',2027-02-13 15:00,Rovers (A)',
  ];
  assert.deepEqual(await again(rows, rows), ['3 unchanged']);
  assert.deepEqual(await again(rows.slice(0, 2), rows), [
    'new 2027-02-13 15:00 A Rovers',
    '2 unchanged',
  ]);
  const many = Array(300).fill(rows[0]);
  assert.deepEqual(await again(many, many), ['300 unchanged']);
});

test("a match follows the file's id", async () => {
  assert.deepEqual(
    await again(
      ['7,2027-02-13 15:00,Rovers', '8,2027-02-20 15:00,Winner of A'],
      ['7.0,2027-06-09 15:00,Rovers', '8,2027-02-20 15:00,City'],
    ),
    ['details #1 2027-02-20 15:00 H City', 'move #0 2027-06-09 14:00 H Rovers', '0 unchanged'],
  );
});

test('an id that another file or season also uses pairs nothing', async () => {
  assert.deepEqual(
    await again(
      ['1,2027-02-13 15:00,Rovers', '2,2027-02-20 15:00,City'],
      ['1,2027-03-06 15:00,Albion', '2,2028-02-19 15:00,City'],
    ),
    ['new 2027-03-06 15:00 H Albion', 'new 2028-02-19 15:00 H City', '0 unchanged'],
  );
});

test('without ids, only what is left over is offered as a move', async () => {
  assert.deepEqual(
    await again(
      [',2027-02-13 15:00,Rovers', ',2027-03-13 15:00,Rovers'],
      [',2027-03-13 15:00,Rovers', ',2027-03-20 15:00,Rovers'],
    ),
    ['move? #0 2027-03-20 15:00 H Rovers', '1 unchanged'],
  );
});

test('a result is added, and a recorded one is neither overwritten nor moved', async () => {
  assert.deepEqual(
    await again(
      [
        '1,2026-11-07 15:00,Rovers,,2-1',
        '2,2026-11-14 15:00,City',
        ',2026-11-21 15:00,Albion,,1-0',
      ],
      [
        '1,2026-11-08 15:00,Rovers,,5-5',
        '2,2026-11-14 15:00,City,,3-0',
        ',2027-02-13 15:00,Albion',
      ],
    ),
    ['new 2027-02-13 15:00 H Albion', 'result #1 2026-11-14 15:00 H City 3-0', '1 unchanged'],
  );
});

test('a match typed by hand is found under a shorter name, and keeps its venue', async () => {
  assert.deepEqual(
    await again(
      [',2027-02-13 15:00,Rovers,Mill Lane 2'],
      ['9,2027-02-13 15:00,River Rovers FC,MILL LANE'],
    ),
    ['1 unchanged'],
  );
});

test("a club's second team is not taken for its first", async () => {
  assert.deepEqual(
    await again(
      [',2027-02-13 13:00,Rovers 1'],
      [',2027-02-13 13:00,Rovers 1', ',2027-02-13 15:00,Rovers 2'],
    ),
    ['new 2027-02-13 15:00 H Rovers 2', '1 unchanged'],
  );
});

test('a new venue and a call-off are offered', async () => {
  assert.deepEqual(
    await again(
      [',2027-02-13 15:00,Rovers,Park', ',2027-02-20 15:00,City'],
      [',2027-02-13 15:00,Rovers,Dome', ',2027-02-20 15:00,City,,P-P'],
    ),
    [
      'details #0 2027-02-13 15:00 H Rovers @Dome',
      'cancel #1 2027-02-20 15:00 H City',
      '0 unchanged',
    ],
  );
});
