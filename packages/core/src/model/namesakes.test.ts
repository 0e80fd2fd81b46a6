import assert from 'node:assert/strict';
import { test } from 'node:test';

import { namesakesIn } from './namesakes';

const CASES = [
  ['dev  rao', ['Dev Rao'], 'Dev Rao'],
  ['Emre Yildirim', ['Emre Yıldırım'], 'Emre Yıldırım'],
  ['Dev', ['Dev Rao', 'Ana Lima'], 'Dev Rao'],
  ['Dev R.', ['Dev Rao', 'Dev Patel'], 'Dev Rao'],
  ['Mina de Vries', ['Mina'], 'Mina'],
  ['Dev', ['Dev', 'Dev Rao'], 'Dev'],
  ['Dev', ['Dev Rao', 'Dev Patel'], undefined],
  ['Dev Patel', ['Dev Rao'], undefined],
  ['Jo', ['Joana Sá'], undefined],
];

for (const [typed, accounts, expected] of CASES) {
  test(`"${typed}" among ${accounts.join(' and ')} is taken for ${expected ?? 'nobody'}`, () => {
    const roster = [
      { playerName: typed, userId: null },
      ...accounts.map(playerName => ({ playerName, userId: playerName })),
    ];
    assert.equal(namesakesIn(roster)[0]?.joined.playerName, expected);
  });
}
