import { line, plainDate, problem, wholeNumber } from '@turnout/core/model/fields';
import { matchFields, type Match } from '@turnout/core/model/match';
import type { Team } from '@turnout/core/model/team';
import { NO_PIN, readMapPin, writeMapPin } from '@turnout/core/schedule/mapPin';
import { MAX_REPEATS } from '@turnout/core/schedule/repeats';
import { usualSlot } from '@turnout/core/schedule/usualSlot';
import { likelyVenue } from '@turnout/core/schedule/venues';
import { instantOf, wallTimeOf, type WallTime } from '@turnout/core/time/zone';
import { typedNumber } from '@ui/shared/forms/typedNumber';
import { z } from 'zod';

const wallTime = z.object({ date: plainDate, time: z.iso.time({ precision: -1 }) });

export const matchForm = matchFields
  .pick({ opponent: true, venueName: true, isHome: true, notes: true })
  .extend({
    ...wallTime.shape,
    durationMin: typedNumber.pipe(matchFields.shape.durationMin),
    maxPlayers: typedNumber.pipe(matchFields.shape.maxPlayers),
    mapPin: line(0, 2000)
      .refine(pasted => readMapPin(pasted) !== null, problem('mapPin'))
      .transform(pasted => readMapPin(pasted) ?? NO_PIN),
    repeats: wholeNumber(1, MAX_REPEATS),
  });

export type MatchFormValues = z.input<typeof matchForm>;

/** Null while the date or the time is incomplete. */
export function kickOffOf(entered: WallTime, timeZone: string): string | null {
  return wallTime.safeParse(entered).success ? instantOf(entered, timeZone) : null;
}

export function formValuesOf(match: Match, timeZone: string): MatchFormValues {
  return {
    opponent: match.opponent,
    ...wallTimeOf(match.startsAt, timeZone),
    durationMin: String(match.durationMin),
    isHome: match.isHome,
    venueName: match.venueName,
    mapPin: writeMapPin(match),
    notes: match.notes,
    maxPlayers: String(match.maxPlayers ?? ''),
    repeats: 1,
  };
}

/** A new match as this team usually plays it, so that only the opponent is missing. */
export function suggestedFormValues(team: Team, matches: Match[], now: string): MatchFormValues {
  const sides = { opponent: '', isHome: true };
  const slot = usualSlot(team, matches, now);
  return {
    ...sides,
    ...slot,
    ...likelyVenue(matches, sides),
    durationMin: String(slot.durationMin),
    notes: '',
    maxPlayers: String(team.maxPlayers ?? ''),
    repeats: 1,
  };
}
