import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { parseInput } from '../refusal';
import { amount } from './amount';

const SEEDED = { seed: 8640, numRuns: 500 };
const read = typed => parseInput(amount, typed);

test('reads an amount however its language writes it', () => {
  const spellings = {
    '86.40': ['86,40', '86.40', '86.4', ' 86,4 ', '£86.40', '86,40 €', 'R$ 86,40', 86.4],
    '1659.84': ['1.659,84', '1,659.84', '1659,84', '1 659,84', '1\u202f659,84', "1'659.84"],
    '86.00': ['86', '86,', '86,-', '86,- €'],
    '0.50': [',5', '0.50'],
    '99999.99': ['99,999.99', '99.999,99'],
  };
  for (const [expected, typed] of Object.entries(spellings))
    for (const each of typed) assert.equal(read(each), expected, `${each}`);
});

test('asks which is meant when a separator could be either kind', () => {
  assert.throws(() => read('1,234'), /Do you mean 1234 or 1,23\?/);
  assert.throws(() => read('12.500'), /Do you mean 12500 or 12\.50\?/);
});

test('refuses amounts out of range, and spellings that it would have to guess at', () => {
  for (const typed of ['0', '0,00', '-5', '100000', '100,000.00'])
    assert.throws(() => read(typed), /above 0 and at most/, typed);
  for (const typed of ['0,500', '86€40', '86 40', "86'40", '1,2,3', '12,34.56', '1e3', 'ten', ','])
    assert.throws(() => read(typed), /Enter an amount/, typed);
});

test('any amount that Intl writes in one of our languages is read back exactly', () => {
  const formats = ['en', 'pt-BR', 'es', 'fr', 'de', 'de-CH', 'it', 'nl', 'tr'].flatMap(locale =>
    [true, false].map(
      useGrouping => new Intl.NumberFormat(locale, { useGrouping, minimumFractionDigits: 2 }),
    ),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9_999_999 }),
      fc.constantFrom(...formats),
      (cents, format) => {
        const digits = String(cents).padStart(3, '0');
        assert.equal(
          read(format.format(cents / 100)),
          `${digits.slice(0, -2)}.${digits.slice(-2)}`,
        );
      },
    ),
    SEEDED,
  );
});

test('any text is refused or gives an amount in range, which reads as itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' -€") }), typed => {
      const { data } = amount.safeParse(typed);
      if (data === undefined) return;
      assert.match(data, /^\d{1,5}\.\d\d$/);
      assert.notEqual(data, '0.00');
      assert.equal(read(data), data);
    }),
    SEEDED,
  );
});
