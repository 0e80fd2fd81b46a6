import type { TextStyle } from 'react-native';

const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#6B7280',
  text: '#111827',
  secondary: '#4B5563',
  accent: '#047857',
  onAccent: '#FFFFFF',
  accentOnInset: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  scrim: 'rgba(15, 23, 42, 0.5)',
  // The next-match card looks the same in both themes.
  heroTop: '#047857',
  heroBottom: '#064E3B',
  heroInset: 'rgba(2, 44, 34, 0.4)',
  onHero: '#FFFFFF',
  onHeroSoft: '#D1FAE5',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  inset: '#334155',
  border: '#334155',
  outline: '#94A3B8',
  text: '#F8FAFC',
  secondary: '#CBD5E1',
  accent: '#10B981',
  onAccent: '#0F172A',
  accentOnInset: '#34D399',
  warning: '#F59E0B',
  danger: '#F87171',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** Each weight is its own family, named as its file is, which both platforms find. */
export const FONTS = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  condensed: 'BarlowCondensed-SemiBold',
  display: 'BarlowCondensed-ExtraBold',
  displayItalic: 'BarlowCondensed-ExtraBoldItalic',
};

export const TYPE = {
  tabTitle: { fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  section: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  cardTitle: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: FONTS.medium, fontSize: 16 },
  button: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  figure: {
    fontFamily: FONTS.display,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['tabular-nums'],
  },
  score: { fontFamily: FONTS.display, fontSize: 42, lineHeight: 50, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };
export const TOUCH_SIZE = 44;
