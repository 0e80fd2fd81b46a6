import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { fromCents, isPayable, shareOf, sumAmounts, toCents } from './cents';
import { collectionOf, overpaidOn, owedOn } from './shares';

const SEEDED = { seed: 307, numRuns: 300 };

test('shares sum to the amount, can each be paid, and differ by one coin at most', () => {
  const currency = fc.constantFrom(['EUR', 1], ['BRL', 1], ['JPY', 100], ['CLP', 100]);
  const cents = fc.integer({ min: 1, max: 9_999_900 });
  fc.assert(
    fc.property(currency, cents, fc.integer({ min: 1, max: 300 }), ([code, coin], drawn, parts) => {
      const amount = fromCents(Math.ceil(drawn / coin) * coin);
      const shares = Array.from({ length: parts }, (_, index) =>
        shareOf(amount, code, parts, index),
      );
      assert.equal(sumAmounts(shares), amount);
      assert.ok(shares.every(share => isPayable(share, code)));
      assert.ok(Math.max(...shares.map(toCents)) - Math.min(...shares.map(toCents)) <= coin);
    }),
    SEEDED,
  );
});

test('sums are exact', () => {
  const written = cents => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
  fc.assert(
    fc.property(fc.array(fc.bigInt({ min: 1n, max: 9_999_999n }), { size: 'medium' }), all => {
      assert.equal(
        sumAmounts(all.map(written)),
        written(all.reduce((sum, each) => sum + each, 0n)),
      );
    }),
    SEEDED,
  );
});

test("one player's overpayment settles nobody else's share", () => {
  const shares = ['6.00', '5.00', '4.29', '0.00'].map(paid => ({ amount: '5.00', paid }));
  assert.deepEqual(shares.map(owedOn), [undefined, undefined, '0.71', '5.00']);
  assert.deepEqual(shares.map(overpaidOn), ['1.00', undefined, undefined, undefined]);
  assert.deepEqual(collectionOf({ shares }), { payers: 4, settled: 2, open: '5.71' });
});
