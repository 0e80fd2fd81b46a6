import type { Match } from '../model/match';

export type Venue = Pick<Match, 'venueName' | 'lat' | 'lng' | 'mapUrl'>;

const SEARCH = 'https://www.google.com/maps/search/?api=1&query=';

/** A link that opens the venue for anyone, on any device; null when there is no venue. */
export function mapsLink({ venueName, lat, lng, mapUrl }: Venue): string | null {
  if (lat !== null && lng !== null) return `${SEARCH}${lat},${lng}`;
  return mapUrl ?? (venueName ? SEARCH + encodeURIComponent(venueName) : null);
}

/** A link that opens the venue in the maps app of the given platform. */
export function mapsAppLink(venue: Venue, platform: string): string | null {
  const { venueName, lat, lng, mapUrl } = venue;
  const pair = lat !== null && lng !== null ? `${lat},${lng}` : '';
  const name = encodeURIComponent(venueName);
  if (!pair && (mapUrl || !name)) return mapUrl;
  if (platform === 'ios')
    return `https://maps.apple.com/?q=${name || pair}${pair && `&ll=${pair}`}`;
  if (platform === 'android') return `geo:0,0?q=${pair || name}`;
  return mapsLink(venue);
}
