import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addPlayer } from '../writes/roster';
import { readPastedRoster } from './pastedRoster';

const read = (text, members = []) =>
  readPastedRoster(text, members).map(({ playerName, shirtNumber, standing }) =>
    [playerName, shirtNumber !== null && `#${shirtNumber}`, standing !== 'new' && `(${standing})`]
      .filter(Boolean)
      .join(' '),
  );

test('reads names however a chat lists them', () => {
  for (const text of [
    'Ana Lima\r\n\r\nSeán O’Neil\nJean-Luc B.',
    '1. Ana Lima ✅\n2) Seán O’Neil 👍🏽\n3 - Jean-Luc B.\n4.\n5.',
    '1.\u2060 \u2060Ana Lima\n2.Seán O’Neil (GK)\n3. Jean-Luc B. - paid',
    '1️⃣ Ana Lima\n2️⃣ Seán O’Neil +1\n3️⃣ Jean-Luc B.',
    '• *Ana Lima*\n- [x] Seán O’Neil ✓\n* @Jean-Luc B.',
    'Ana Lima, ~Seán O’Neil, Jean-Luc B., +44 7700 900123, You',
    '[08/01/2027, 20:01] Dev: Ana Lima\nSeán O’Neil sean@example.com\nJean-Luc B.\nana lima',
  ])
    assert.deepEqual(read(text), ['Ana Lima', 'Seán O’Neil', 'Jean-Luc B.'], text);
});

test('tells shirt numbers from the numbers of a list', () => {
  for (const text of [
    '1 Ana\n9 Dev\n23 Emre',
    '1. Ana\n9. Dev\n23. Emre',
    '#1 Ana\nDev (9)\nEmre - 23',
    '1. Ana #1\n2. Dev no. 9 ✅\n3. Emre 23',
    'Ana\t1\nDev,9\nEmre; 23',
    '1. Ana - GK #1\n2. Dev (c) 9\n3. 23 Emre',
  ])
    assert.deepEqual(read(text), ['Ana #1', 'Dev #9', 'Emre #23'], text);
});

test('sets apart headings, members and former players', () => {
  const members = [
    { playerName: 'Emre Yıldırım', active: true },
    { playerName: 'Femi', active: false },
  ];
  assert.deepEqual(
    read('Thursday 8pm\n1. EMRE YILDIRIM\n2. Femi\n3. Dev\nSubs:\n1. Caio', members),
    [
      'Thursday 8pm (doubtful)',
      'EMRE YILDIRIM (member)',
      'Femi (former)',
      'Dev',
      'Subs (doubtful)',
      'Caio',
    ],
  );
});

test('any text gives players that can be saved', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n', '1. ', '#', '1234', ',', 'Ana '.repeat(30)),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces =>
      readPastedRoster(pieces.join(''), []).every(
        player => addPlayer.body.safeParse(player).success,
      ),
    ),
    { seed: 8, numRuns: 500 },
  );
});
