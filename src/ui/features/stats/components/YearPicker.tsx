import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, SPACE, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';

type YearPickerProps = { years: number[]; value: number; onChange(year: number): void };

export function YearPicker({ years, value, onChange }: YearPickerProps) {
  const { t } = useTranslation('stats');
  const { choose } = useDialogs();
  const styles = useStyles();

  async function pick() {
    const picked = await choose({
      title: t('year'),
      choices: years.map(year => ({
        value: year,
        label: String(year),
        isChosen: year === value,
      })),
    });
    if (picked) onChange(picked);
  }

  return (
    <Touchable aria-label={t('chosenYear', { year: value })} onPress={pick} style={styles.pill}>
      <Text variant="button" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
