import { DAY, HOUR, millisecondsBetween, MINUTE, SECOND } from '../time/instants';

export type CountdownParts = Record<'days' | 'hours' | 'minutes' | 'seconds', number>;

/** Rounded up to the second, so that it shows zero at kick-off and not before. */
export function countdownParts(now: string, startsAt: string): CountdownParts {
  const left = Math.max(0, Math.ceil(millisecondsBetween(now, startsAt) / SECOND)) * SECOND;
  return {
    days: Math.floor(left / DAY),
    hours: Math.floor((left % DAY) / HOUR),
    minutes: Math.floor((left % HOUR) / MINUTE),
    seconds: (left % MINUTE) / SECOND,
  };
}

export function millisecondsToNextTick(now: string, startsAt: string): number {
  return Math.max(0, millisecondsBetween(now, startsAt)) % SECOND || SECOND;
}
