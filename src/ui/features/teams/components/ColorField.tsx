import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, SPACE, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KIT_COLORS } from '../kitColors';

export function ColorField({ value, onChange }: { value: string; onChange(hex: string): void }) {
  const { t } = useTranslation('teams');
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="meta">{t('settings.color')}</Text>
      <Stack row wrap role="radiogroup" aria-label={t('settings.color')}>
        {KIT_COLORS.map(({ name, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={styles.cell}
          >
            <View style={[styles.ring, hex === value && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: hex }]} />
            </View>
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: SPACE.xs },
  ring: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.text },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADIUS.pill, borderColor: palette.outline },
}));
