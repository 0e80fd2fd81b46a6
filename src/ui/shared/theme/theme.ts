import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { PALETTES, type Palette, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => useContext(SchemeContext);
export const usePalette = () => PALETTES[useScheme()];

/** Turns a style factory into a hook that gives the sheet for the current theme. */
export function themedStyles<Sheet extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  factory: (palette: Palette) => Sheet,
) {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  return function useStyles(): Sheet {
    const scheme = useScheme();
    return (sheets[scheme] ??= factory(PALETTES[scheme]));
  };
}
