import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useWidth } from '@ui/shared/hooks/useWidth';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../hooks/useCountdown';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;
const WIDTH_FOR_LARGE_DIGITS = 290;

type DigitsProps = { unit: (typeof UNITS)[number]; value: number; isCompact: boolean };

const Digits = memo(({ unit, value, isCompact }: DigitsProps) => {
  const styles = useStyles();
  const { t } = useTranslation('home');
  return (
    <Stack row aria-hidden align="baseline" justify="center" style={styles.cell}>
      <Text
        variant="score"
        tone="onHero"
        maxFontSizeMultiplier={1}
        style={isCompact && styles.compact}
      >
        {String(value).padStart(2, '0')}
      </Text>
      <Text variant="badge" tone="onHeroSoft" maxFontSizeMultiplier={1.2}>
        {t(`countdown.letter.${unit}`)}
      </Text>
    </Stack>
  );
});

export function Countdown({ startsAt }: { startsAt: string }) {
  const { t } = useTranslation('home');
  const parts = useCountdown(startsAt);
  const { width = Infinity, onLayout } = useWidth();
  const isNarrow = width < WIDTH_FOR_LARGE_DIGITS;
  const { days, hours, minutes } = parts;
  // Without the seconds, which a screen reader would never finish reading.
  const spoken = useMemo(
    () =>
      t('countdown.spoken', {
        days: t('countdown.days', { count: days }),
        hours: t('countdown.hours', { count: hours }),
        minutes: t('countdown.minutes', { count: minutes }),
      }),
    [t, days, hours, minutes],
  );
  return (
    <Stack row gap="sm" role="timer" aria-label={spoken} onLayout={onLayout}>
      {UNITS.map(unit => (
        <Digits key={unit} unit={unit} value={parts[unit]} isCompact={isNarrow || days > 99} />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  // Three digits of days take room from the other cells.
  cell: {
    flexGrow: 1,
    minWidth: '20%',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: palette.heroInset,
  },
  compact: { fontSize: 32 },
}));
