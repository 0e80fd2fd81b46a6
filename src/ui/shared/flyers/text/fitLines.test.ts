import fc from 'fast-check';

import { typefaceFor } from '../../theme/typefaces';
import { inCapitals } from '../../i18n/capitals';
import { fitLines } from './fitLines';

const fit = (text, room) =>
  fitLines(text, typefaceFor(text, 'display'), { size: 40, tracking: 0, ...room });

test('keeps every letter, inside any room', () => {
  const anyText = fc
    .string({ unit: 'grapheme', maxLength: 160, size: 'max' })
    .map(text => inCapitals(`A ${text}`, 'en'));
  const side = fc.integer({ min: 10, max: 500 });
  fc.assert(
    fc.property(anyText, side, side, (text, width, height) => {
      const fitted = fit(text, { width, height });
      expect(fitted.lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(fitted.width).toBeLessThan(width + 0.001);
      expect(fitted.lines.length * fitted.fontSize * 0.94).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});

test('breaks into even lines, and only when that makes the letters larger', () => {
  expect(fit('OLD BOYS OF RIVER ROVERS', { width: 500, height: 100 }).lines).toHaveLength(1);
  expect(fit('OLD BOYS OF RIVER ROVERS', { width: 300, height: 100 }).lines).toEqual([
    'OLD BOYS OF',
    'RIVER ROVERS',
  ]);
});

test.each([
  ['Yiğit Şimşek', 'en', 'YİĞİT ŞİMŞEK'],
  ['Pazartesi', 'tr', 'PAZARTESİ'],
  ['Iris  Lima ', 'en', 'IRIS LIMA'],
  ['Νίκος', 'en', 'ΝΙΚΟΣ'],
  ['Weiß', 'de', 'WEISS'],
])('writes %s in capitals for a reader of %s', (text, language, capitals) => {
  expect(inCapitals(text, language)).toBe(capitals);
});
