import { DAY, HOUR, millisecondsBetween, MINUTE, shift } from '../time/instants';

const SHORTEST_WAIT = 5 * MINUTE;
// Outlasts a paused subscription and the stores' attempts to collect a failed payment.
const GIVE_UP_AFTER = 180 * DAY;

export type Standing = {
  expiresAt: string | null;
  unpaidSince: string | null;
  checkAt: string | null;
};

/** What a store's answer grants now, and when to ask it again. */
export function standingFrom(
  paidUntil: string | null,
  now: string,
  before?: Pick<Standing, 'unpaidSince'>,
): Standing {
  if (paidUntil && paidUntil > now) {
    // A renewal that is seen ahead of the expiry leaves no gap.
    const left = millisecondsBetween(now, paidUntil);
    const wait = Math.min(DAY, left > HOUR ? left - HOUR : left);
    return { expiresAt: paidUntil, unpaidSince: null, checkAt: shift(now, wait) };
  }
  const unpaidSince = before?.unpaidSince ?? now;
  const unpaidFor = millisecondsBetween(unpaidSince, now);
  const wait = Math.min(DAY, Math.max(SHORTEST_WAIT, unpaidFor));
  return {
    expiresAt: null,
    unpaidSince,
    checkAt: unpaidFor < GIVE_UP_AFTER ? shift(now, wait) : null,
  };
}
