import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useWidth } from '@ui/shared/hooks/useWidth';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../hooks/useCountdown';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;
const WIDTH_FOR_LARGE_DIGITS = 290;

type CountdownProps = { startsAt: string };

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** All that renders each second. */
function Seconds({ startsAt }: CountdownProps) {
  return twoDigits(useCountdown(startsAt, ['seconds']).seconds);
}

export function Countdown({ startsAt }: CountdownProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const parts = useCountdown(startsAt, ['days', 'hours', 'minutes']);
  const { width = Infinity, onLayout } = useWidth();
  const isCompact = width < WIDTH_FOR_LARGE_DIGITS || parts.days > 99;
  // Without the seconds, which a screen reader would never finish reading.
  const spoken = t('countdown.spoken', {
    days: t('countdown.days', { count: parts.days }),
    hours: t('countdown.hours', { count: parts.hours }),
    minutes: t('countdown.minutes', { count: parts.minutes }),
  });
  return (
    <Stack row gap="sm" role="timer" aria-label={spoken} onLayout={onLayout}>
      {UNITS.map(unit => (
        <Stack key={unit} row aria-hidden align="baseline" justify="center" style={styles.cell}>
          <Text
            variant="score"
            tone="onHero"
            maxFontSizeMultiplier={1}
            style={isCompact && styles.compact}
          >
            {unit === 'seconds' ? <Seconds startsAt={startsAt} /> : twoDigits(parts[unit])}
          </Text>
          <Text variant="badge" tone="onHeroSoft" maxFontSizeMultiplier={1.2}>
            {t(`countdown.letter.${unit}`)}
          </Text>
        </Stack>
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
