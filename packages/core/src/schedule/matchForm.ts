import { z } from 'zod';

import { line, plainDate, problem, wholeNumber } from '../model/fields';
import { byKickOff, matchFields, type Match } from '../model/match';
import { SPORT_TRAITS } from '../model/sports';
import type { Team } from '../model/team';
import {
  addDaysToDate,
  dateOf,
  daysBetween,
  instantOf,
  wallTimeOf,
  type WallTime,
} from '../time/zone';
import { NO_PIN, readMapPin, writeMapPin } from './mapPin';
import { MAX_REPEATS, weeklyKickOffs } from './repeats';
import { likelyVenue } from './venues';

const FIRST_KICK_OFF = '19:00';

const typedNumber = z
  .string()
  .trim()
  .transform(typed => (typed ? Number(typed) : null));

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
export type MatchEntry = z.output<typeof matchForm>;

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

/** The weekday and time of the team's latest match, in the first week to come that has it free. */
function usualSlot(matches: Match[], latest: Match | undefined, now: string, timeZone: string) {
  const today = dateOf(now, timeZone);
  const usual = latest
    ? wallTimeOf(latest.startsAt, timeZone)
    : { date: today, time: FIRST_KICK_OFF };
  const taken = new Set(
    matches.filter(match => match.startsAt > now).map(match => dateOf(match.startsAt, timeZone)),
  );
  let date = addDaysToDate(usual.date, 7 * (Math.floor(daysBetween(usual.date, today) / 7) + 1));
  while (taken.has(date)) date = addDaysToDate(date, 7);
  return { date, time: usual.time };
}

/** A new match as this team usually plays it, so that only the opponent is missing. */
export function suggestedFormValues(team: Team, matches: Match[], now: string): MatchFormValues {
  const latest = [...matches].sort(byKickOff).at(-1);
  const sides = { opponent: '', isHome: true };
  return {
    ...sides,
    ...usualSlot(matches, latest, now, team.timeZone),
    ...likelyVenue(matches, sides),
    durationMin: String((latest ?? SPORT_TRAITS[team.sport]).durationMin),
    notes: '',
    maxPlayers: String(team.maxPlayers ?? ''),
    repeats: 1,
  };
}

/** The bodies that create an entry's matches. Repeats are tied together by `seriesId`. */
export function newMatchesOf(
  { date, time, repeats, mapPin, ...fields }: MatchEntry,
  timeZone: string,
  seriesId: string,
) {
  return weeklyKickOffs({ date, time }, repeats, timeZone).map(startsAt => ({
    ...fields,
    ...mapPin,
    startsAt,
    seriesId: repeats > 1 ? seriesId : null,
  }));
}

export type MatchChanges = Partial<z.output<typeof matchFields>>;

const SINGLE_FIELDS = ['opponent', 'durationMin', 'isHome', 'notes', 'maxPlayers'] as const;

/**
 * Only what was changed, so that another manager's edit of the rest stands.
 * A venue goes whole, so that one manager's name never ends up with another's pin.
 */
export function changesOf(before: Match, entry: MatchEntry, timeZone: string): MatchChanges {
  const { date, time } = wallTimeOf(before.startsAt, timeZone);
  const { venueName, mapPin } = entry;
  const hasMoved = entry.date !== date || entry.time !== time;
  const isElsewhere = venueName !== before.venueName || writeMapPin(mapPin) !== writeMapPin(before);
  const changed = SINGLE_FIELDS.filter(field => entry[field] !== before[field]);
  return {
    ...Object.fromEntries(changed.map(field => [field, entry[field]])),
    ...(hasMoved && { startsAt: instantOf(entry, timeZone) }),
    ...(isElsewhere && { venueName, ...mapPin }),
  };
}
