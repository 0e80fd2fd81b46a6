import {
  blend,
  channelsOf,
  contrast,
  READABLE_CONTRAST,
  readableOn,
  withValue,
} from '../theme/colors';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const PAPER = '#F4F0E6';
export const INK = '#101318';
export const GOLD = '#F6C653';
const CHARCOAL = '#262A33';

export type FlyerPalette = {
  /** The team's own colour, and text on it. */
  team: string;
  onTeam: string;
  /** A tone of `team` for patterns, on which `onTeam` still reads. */
  pattern: string;
  /** The team's colour as a block on paper, where white would vanish, and text on it. */
  block: string;
  onBlock: string;
  /** Two night grounds, for white or `bright` text. */
  dark: string;
  deep: string;
  /** The highlight on a night ground. Text on it is `deep`. */
  bright: string;
  /** The highlight on paper. */
  strong: string;
};

function blendUntil(color: string, toward: string, isDone: (blended: string) => boolean): string {
  const steps = Array.from({ length: 20 }, (_, step) => blend(color, toward, step / 20));
  return steps.find(isDone) ?? toward;
}

function isReddish(color: string): boolean {
  const [red, green, blue] = channelsOf(color);
  return red > 1.4 * green && red > blue;
}

const reads = (text: string, ground: string) => contrast(text, ground) >= READABLE_CONTRAST;

export function flyerPalette(team: string): FlyerPalette {
  // Yellow and its like turn muddy when darkened, so they are set against charcoal.
  const isLight = contrast(team, WHITE) < 2.4;
  const channels = channelsOf(team);
  const isNearWhite = Math.min(...channels) > 205;
  const isGrey = Math.max(...channels) - Math.min(...channels) < 24;
  const onTeam = !reads(WHITE, team) && reads(INK, team) ? INK : readableOn(team);
  const dark = isLight || isGrey ? CHARCOAL : withValue(team, 0.29);
  // Red turns pink when lightened, so its highlight is gold.
  const highlight = isReddish(team) ? GOLD : blend(withValue(team, 0.92), WHITE, 0.36);
  const tones = [blend(team, BLACK, isLight ? 0.07 : 0.16), blend(team, WHITE, 0.12)];
  return {
    team,
    onTeam,
    pattern: tones.find(tone => reads(onTeam, tone) && contrast(tone, team) > 1.1) ?? team,
    block: isNearWhite ? INK : team,
    onBlock: isNearWhite ? WHITE : onTeam,
    dark,
    deep: blend(dark, '#04060A', 0.72),
    bright: blendUntil(isLight ? team : highlight, WHITE, color => contrast(color, dark) >= 5.5),
    strong: isLight ? INK : blendUntil(team, BLACK, color => reads(color, PAPER)),
  };
}

/** A colour for the opponent that stands apart from the team's. It carries white text. */
export function rivalColor(team: string): string {
  return isReddish(team) ? '#1E40AF' : '#B0123C';
}
