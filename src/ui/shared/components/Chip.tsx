import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/theme';
import { RADIUS, SPACE, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A small status label. For one that can be tapped, see `Pill`. */
export function Chip({
  label,
  icon,
  tone = 'secondary',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}) {
  const palette = usePalette();
  const isAlert = tone === 'warning' || tone === 'danger';
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: palette.card, borderColor: palette[isAlert ? tone : 'border'] },
      ]}
    >
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
