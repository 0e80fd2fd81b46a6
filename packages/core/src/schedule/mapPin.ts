import type { Venue } from './mapsLink';

export type MapPin = Omit<Venue, 'venueName'>;

export const NO_PIN: MapPin = { lat: null, lng: null, mapUrl: null };

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES},[+ ]*${DEGREES}`;
const inParameter = (names: string) =>
  String.raw`[?&](?:${names})=(?:loc:|ll\.)?\+?${PAIR}(?=$|[&#]|[+ ]*\()`;

/** The pin comes before the centre of the view, which may be streets away. */
const LINK_PATTERNS = [
  String.raw`^.*!3d${DEGREES}!4d${DEGREES}`,
  String.raw`^(?=.*[?&]mlat=${DEGREES})(?=.*[?&]mlon=${DEGREES})`,
  inParameter('q|query|coordinate|destination|daddr|to'),
  inParameter('ll'),
  String.raw`/maps/(?:place|search)/${PAIR}(?=$|[/?])`,
  // With a query, the pair of a geo link only says where to search.
  String.raw`^geo:(?!.*[?&]q=)${PAIR}`,
  // The view of a route is centred between its ends.
  String.raw`^(?!.*/dir/).*@${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
].map(source => new RegExp(source, 'i'));

const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
const bearing = (letters: string) =>
  String.raw`([+-]?${DECIMAL}(?:\s*°(?:\s*${DECIMAL}['′’](?:\s*${DECIMAL}["″”])?)?)?(?:\s*[${letters}])?)`;
const TYPED_PAIR = new RegExp(
  String.raw`^\(?${bearing('NS')}(?:\s*[,;]\s*|\s+)${bearing('EW')}\)?$`,
  'i',
);
// "48,13" is as likely half a pair as a whole one, and "48,13,11" can be split in two places.
const AMBIGUOUS_PAIR = /^-?\d+(,\d+){1,2}$/;

/** Reads `-0.03`, `11,5755` and `0°01'48.7"W`. */
function degreesOf(text: string): number {
  const parts = text.replaceAll(',', '.').match(/[\d.]+/g) ?? [];
  const size = [...parts].reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return size > 0 && /^-|[SW]$/i.test(text) ? -size : size;
}

function pinAt(found: RegExpExecArray | null): MapPin | null {
  const [lat = NaN, lng = NaN] = found?.slice(1).map(degreesOf) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng, mapUrl: null } : null;
}

function pinOfLink(link: string): MapPin | null {
  const plain = link.replace(/%(2[01BC8]|3A|40)/gi, decodeURIComponent);
  const pin = LINK_PATTERNS.map(pattern => pinAt(pattern.exec(plain))).find(Boolean);
  return pin ?? (/^http/i.test(link) ? { ...NO_PIN, mapUrl: link } : null);
}

/**
 * Reads a pasted map link, also from among the words that a maps app shares with it, or a pair of
 * coordinates. A link that holds none, such as a short one, is kept as it is. Null if unreadable.
 */
export function readMapPin(pasted: string): MapPin | null {
  const text = pasted.trim().replaceAll('−', '-');
  if (!text) return NO_PIN;
  const link = /(?:https?:\/\/|\bgeo:)\S+/i.exec(text.replace(/(\d), +(-?\d)/g, '$1,$2'));
  if (link) return pinOfLink(link[0]);
  return AMBIGUOUS_PAIR.test(text) ? null : pinAt(TYPED_PAIR.exec(text));
}

/** A pin as text that `readMapPin` reads back. Six decimals are exact to a hand's width. */
export function writeMapPin({ lat, lng, mapUrl }: MapPin): string {
  if (lat === null || lng === null) return mapUrl ?? '';
  return [lat, lng].map(degrees => Number(degrees.toFixed(6))).join(', ');
}
