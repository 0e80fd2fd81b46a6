import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, shift } from '../time/instants';
import { standingFrom } from './standing';

const now = '2027-01-08T12:00:00.000Z';
const at = offset => shift(now, offset);

test('a paid subscription is checked daily, an hour before its expiry, and at it', () => {
  const checks = [30 * DAY, 5 * HOUR, HOUR].map(left => standingFrom(at(left), now).checkAt);
  assert.deepEqual(checks, [at(DAY), at(4 * HOUR), at(HOUR)]);
});

test('an unpaid one is checked ever less often, and after half a year no more', () => {
  const checks = [0, 2 * HOUR, 9 * DAY, 180 * DAY].map(
    unpaidFor => standingFrom(null, now, { unpaidSince: at(-unpaidFor) }).checkAt,
  );
  assert.deepEqual(checks, [at(5 * MINUTE), at(2 * HOUR), at(DAY), null]);
});
