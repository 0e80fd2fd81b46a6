import { initialsOf } from './initials';

test.each([
  ['Thursday FC', 'en', 'TFC'],
  ['ian innes', 'en', 'II'],
  ['ilker can', 'tr', 'İC'],
  ['ilker yıldız', 'en', 'İY'],
])('%s, read in %s, has the initials %s', (name, language, initials) => {
  expect(initialsOf(name, 3, language)).toBe(initials);
});
