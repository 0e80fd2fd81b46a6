import { byKickOff, type Match } from '../model/match';
import { plainName } from '../wording/spelling';
import { writeMapPin } from './mapPin';

/** A venue as it stands in the form. */
export type VenueEntry = { venueName: string; mapPin: string };

export const NO_VENUE: VenueEntry = { venueName: '', mapPin: '' };

const MAX_OFFERED = 4;

/** Each venue once, latest first, with the last pin that it was given. */
export function earlierVenues(matches: Match[]): VenueEntry[] {
  const venues = new Map<string, VenueEntry>();
  for (const match of matches
    .filter(({ venueName }) => venueName)
    .sort((a, b) => byKickOff(b, a))) {
    const key = plainName(match.venueName);
    const { venueName, mapPin } = venues.get(key) ?? { ...NO_VENUE, venueName: match.venueName };
    venues.set(key, { venueName, mapPin: mapPin || writeMapPin(match) });
  }
  return [...venues.values()];
}

export function venueNamed(venues: VenueEntry[], name: string): VenueEntry | undefined {
  return venues.find(venue => plainName(venue.venueName) === plainName(name));
}

/** Those that hold what is being typed or, once one is chosen, the others. */
export function venuesToOffer(venues: VenueEntry[], typed: string): VenueEntry[] {
  const chosen = venueNamed(venues, typed);
  return venues
    .filter(venue =>
      chosen ? venue !== chosen : plainName(venue.venueName).includes(plainName(typed)),
    )
    .slice(0, MAX_OFFERED);
}

/** "Mill Lane, pitch 3" is still at the pin of "Mill Lane, pitch 2". */
export function isSameGround({ venueName }: VenueEntry, typed: string): boolean {
  return plainName(typed).startsWith(plainName(venueName.replace(/,.*/, '')));
}

/** The team's own ground, or where it last visited this opponent. */
export function likelyVenue(
  matches: Match[],
  { isHome, opponent }: Pick<Match, 'isHome' | 'opponent'>,
): VenueEntry {
  const alike = matches.filter(
    match =>
      match.isHome === isHome && (isHome || plainName(match.opponent) === plainName(opponent)),
  );
  return earlierVenues(alike)[0] ?? NO_VENUE;
}
