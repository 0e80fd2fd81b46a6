import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import Papa from 'papaparse';

import { toCsv } from './csv';

test('the separator and the decimal mark follow the locale', () => {
  const written = {
    'a,7,1659.84,': ['en', 'en-GB', 'es-MX'],
    'a;7;1659,84;': ['pt-BR', 'es', 'fr', 'de', 'it', 'nl', 'tr', 'en-DE'],
    'a;7;1659.84;': ['de-CH'],
  };
  for (const [line, locales] of Object.entries(written)) {
    for (const locale of locales)
      assert.equal(toCsv([['a', 7, { amount: '1659.84' }, null]], locale), `\uFEFF${line}\r\n`);
  }
});

test('any text reads back as itself, and never as a formula', () => {
  const unit = fc.constantFrom(...'=+-@\t\r\n",;\' $&aü1');
  const dialect = fc.constantFrom(['en', ','], ['de', ';']);
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), dialect, (text, [locale, delimiter]) => {
      const { data } = Papa.parse(toCsv([[1, text, 2]], locale), { delimiter, newline: '\r\n' });
      assert.deepEqual(data[0], ['1', '=+-@\t\r'.includes(text[0]) ? `'${text}` : text, '2']);
    }),
    { seed: 5, numRuns: 500 },
  );
});
