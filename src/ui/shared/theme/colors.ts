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

function hexOf(channels: number[]): string {
  const digits = channels.map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** The colour that lies `share` of the way from one to the other. */
export function blend(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  return hexOf(channelsOf(from).map((start, at) => start + ((target[at] ?? 0) - start) * share));
}

/** The same hue and saturation, with the strongest channel at `value`, from 0 to 1. */
export function withValue(color: string, value: number): string {
  // Raised by one, so that black scales to grey.
  const channels = channelsOf(color).map(channel => channel + 1);
  return hexOf(channels.map(channel => (channel / Math.max(...channels)) * 255 * value));
}
