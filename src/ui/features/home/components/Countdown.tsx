import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useWidth } from '@ui/shared/hooks/useWidth';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useCountdown } from '../hooks/useCountdown';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;
const WIDTH_FOR_LARGE_DIGITS = 290;

type CountdownProps = { startsAt: string };

/** All that renders on a tick. */
function Digits({ startsAt, unit }: CountdownProps & { unit: (typeof UNITS)[number] }) {
  return String(useCountdown(startsAt, unit)).padStart(2, '0');
}

function SpokenTimer({ startsAt, ...view }: CountdownProps & ViewProps) {
  const { t } = useTranslation('home');
  // Without the seconds, which a screen reader would never finish reading.
  const spoken = t('countdown.spoken', {
    days: t('countdown.days', { count: useCountdown(startsAt, 'days') }),
    hours: t('countdown.hours', { count: useCountdown(startsAt, 'hours') }),
    minutes: t('countdown.minutes', { count: useCountdown(startsAt, 'minutes') }),
  });
  return <Stack row gap="sm" role="timer" aria-label={spoken} {...view} />;
}

export function Countdown({ startsAt }: CountdownProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const days = useCountdown(startsAt, 'days');
  const { width = Infinity, onLayout } = useWidth();
  const isCompact = width < WIDTH_FOR_LARGE_DIGITS || days > 99;
  return (
    <SpokenTimer startsAt={startsAt} onLayout={onLayout}>
      {UNITS.map(unit => (
        <Stack key={unit} row aria-hidden align="baseline" justify="center" style={styles.cell}>
          <Text
            variant="score"
            tone="onHero"
            maxFontSizeMultiplier={1}
            style={isCompact && styles.compact}
          >
            <Digits startsAt={startsAt} unit={unit} />
          </Text>
          <Text variant="badge" tone="onHeroSoft" maxFontSizeMultiplier={1.2}>
            {t(`countdown.letter.${unit}`)}
          </Text>
        </Stack>
      ))}
    </SpokenTimer>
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
