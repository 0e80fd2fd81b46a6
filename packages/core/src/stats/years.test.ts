import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openingYear } from './years';

test('stats open on the latest year so far that has anything in it', () => {
  assert.equal(openingYear([2025, 2026], 2027), 2026);
  assert.equal(openingYear([2026, 2027, 2028], 2027), 2027);
  assert.equal(openingYear([2028, 2029], 2027), 2028);
  assert.equal(openingYear([], 2027), 2027);
});
