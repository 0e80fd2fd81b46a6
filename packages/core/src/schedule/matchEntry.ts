import type { Match } from '../model/match';
import { instantOf, wallTimeOf, type WallTime } from '../time/zone';
import { writeMapPin, type MapPin } from './mapPin';
import type { Venue } from './mapsLink';
import { weeklyKickOffs } from './repeats';

const SINGLE_FIELDS = ['opponent', 'durationMin', 'isHome', 'notes', 'maxPlayers'] as const;
type SingleField = (typeof SINGLE_FIELDS)[number];

/** A match as a manager enters it, on the team's own clock. */
export type MatchEntry = Pick<Match, SingleField | 'venueName'> &
  WallTime & { mapPin: MapPin; repeats: number };

type MatchChanges = Partial<Pick<Match, SingleField | 'startsAt'> & Venue>;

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
