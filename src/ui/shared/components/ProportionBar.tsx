import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/theme';
import { RADIUS, SPACE, type Tone } from '../theme/tokens';

/** Decoration only: the numbers that it draws stand beside it. */
export function ProportionBar({ parts }: { parts: { size: number; tone: Tone }[] }) {
  const palette = usePalette();
  const total = parts.reduce((sum, { size }) => sum + size, 0);
  return (
    <View aria-hidden style={styles.bar}>
      {parts
        .filter(({ size }) => size > 0)
        .map(({ size, tone }) => (
          <View
            key={tone}
            style={[styles.part, { flexGrow: size / total, backgroundColor: palette[tone] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  part: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
});
