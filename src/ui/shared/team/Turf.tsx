import type { Sport } from '@turnout/core/model/sports';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '../theme/theme';
import { PitchLines } from './PitchLines';

/** Fills its parent with green, and with the lines of the sport's pitch if one is given. */
export function Turf({ sport }: { sport?: Sport }) {
  const { heroTop, heroBottom, onHero } = usePalette();
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={heroTop} />
            <Stop offset="1" stopColor={heroBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
      {sport && <PitchLines sport={sport} color={onHero} opacity={0.1} />}
    </View>
  );
}
