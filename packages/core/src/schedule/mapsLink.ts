import type { Match } from '../model/match';

export type Venue = Pick<Match, 'venueName' | 'lat' | 'lng' | 'mapUrl'>;

const SEARCH = 'https://www.google.com/maps/search/?api=1&query=';

/** A link that opens the venue for anyone, on any device; null when there is no venue. */
export function mapsLink({ venueName, lat, lng, mapUrl }: Venue): string | null {
  if (lat !== null && lng !== null) return `${SEARCH}${lat},${lng}`;
  return mapUrl ?? (venueName ? SEARCH + encodeURIComponent(venueName) : null);
}
