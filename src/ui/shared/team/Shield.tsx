import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { readableOn } from '../theme/colors';
import { breadthOf, typefaceFor } from '../theme/typefaces';
import { initialsOf } from './initials';

type ShieldProps = { name: string; color: string; ink?: string; size: number };

/** A shield with a team's initials, for a team that has no crest. */
export function Shield({ name, color, ink = readableOn(color), size }: ShieldProps) {
  const initials = initialsOf(name, 3, useTranslation().i18n.language);
  const { style, scale } = typefaceFor(initials, 'display');
  const fontSize = size * Math.min(0.46 * scale, 0.5 / breadthOf(initials));
  return (
    <View
      aria-hidden
      style={[styles.centered, { width: size, height: size, paddingBottom: size * 0.08 }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d="M50 2 91 14V49C91 72 74 88 50 98 26 88 9 72 9 49V14Z" fill={color} />
          <Path
            d="M50 10 83.5 20V49C83.5 67 70 81 50 90 30 81 16.5 67 16.5 49V20Z"
            fill="none"
            stroke={ink}
            strokeOpacity={0.45}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <Text allowFontScaling={false} style={[style, { fontSize, color: ink }]}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
