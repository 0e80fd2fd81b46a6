import { PALETTES } from './tokens';

const { card: WHITE } = PALETTES.light;
const BLACK = '#000000';

/** Each carries white text. */
const IDENTITY_COLORS = [
  '#B45309',
  '#BE185D',
  '#047857',
  '#7C3AED',
  '#1D4ED8',
  '#9F1239',
  '#0E7490',
  '#4D7C0F',
] as const;

/** The same colour for the same name, on every phone. */
export function colorForName(name: string): string {
  const sum = [...name].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 9973, 0);
  return IDENTITY_COLORS[sum % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}

export function channelsOf(hex: string): [red: number, green: number, blue: number] {
  const at = (start: number) => parseInt(hex.slice(start, start + 2), 16);
  return [at(1), at(3), at(5)];
}

function luminance(hex: string): number {
  const linear = (channel: number) =>
    channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = channelsOf(hex);
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

/** The WCAG contrast ratio of two `#RRGGBB` colours. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export const READABLE_CONTRAST = 4.5;

export function readableOn(background: string): string {
  return contrast(background, WHITE) >= READABLE_CONTRAST ? WHITE : BLACK;
}
