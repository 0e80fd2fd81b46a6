import { Card } from '@ui/shared/components/Card';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { themedStyles } from '@ui/shared/theme/theme';
import { FONTS, RADIUS } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const TALLEST = 80;

/** Each list holds twelve totals, January first. */
type MonthChartProps = { title: string; scored: number[]; conceded: number[] };

type MonthBarsProps = { month: number; scored: number; conceded: number; most: number };

function MonthBars({ month, scored, conceded, most }: MonthBarsProps) {
  const { t } = useTranslation('stats');
  const formats = useFormats();
  const styles = useStyles();
  const date = `2000-${String(month).padStart(2, '0')}-01`;
  const heightOf = (total: number) => ({ height: (TALLEST * total) / most });
  return (
    <View
      accessible
      role="img"
      aria-label={t('forAndAgainst', { label: formats.month(date), scored, conceded })}
      style={styles.month}
    >
      {scored + conceded > 0 && (
        <Text tone="accent" allowFontScaling={false} style={styles.total}>
          {scored}
        </Text>
      )}
      <View style={styles.bars}>
        <View style={[styles.bar, scored > 0 && styles.scored, heightOf(scored)]} />
        <View style={[styles.bar, conceded > 0 && styles.conceded, heightOf(conceded)]} />
      </View>
      <Text variant="badge" tone="secondary" maxFontSizeMultiplier={1.4}>
        {formats.monthInitial(date)}
      </Text>
    </View>
  );
}

export function MonthChart({ title, scored, conceded }: MonthChartProps) {
  const { t } = useTranslation('stats');
  const styles = useStyles();
  const most = Math.max(1, ...scored, ...conceded);
  return (
    <Card>
      <Stack row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Stack aria-hidden row gap="sm">
          {(['scored', 'conceded'] as const).map(series => (
            <Stack key={series} row gap="xs">
              <View style={[styles.dot, styles[series]]} />
              <Text variant="meta" tone="secondary">
                {t(series)}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Stack>
      <Stack row align="flex-end">
        {scored.map((total, index) => (
          <MonthBars
            key={index}
            month={index + 1}
            scored={total}
            conceded={conceded[index] ?? 0}
            most={most}
          />
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  month: { flex: 1, alignItems: 'center', gap: 2 },
  total: { fontFamily: FONTS.condensed, lineHeight: 16 },
  bars: { width: '82%', flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, minHeight: 2, borderRadius: 3, backgroundColor: palette.border },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  scored: { backgroundColor: palette.accent },
  conceded: { backgroundColor: palette.outline, opacity: 0.8 },
}));
