import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { themedStyles } from '@ui/shared/theme/theme';
import { RADIUS, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

const MAX_DOTS = 3;

type DayCellProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

export function DayCell({ date, marking = {}, onPress }: DayCellProps) {
  const { t } = useTranslation(['calendar', 'terms']);
  const styles = useStyles();
  const formats = useFormats();
  if (!date) return null;
  const { selected = false, today, dots = [] } = marking;
  const spoken = [
    formats.longDay(date.dateString),
    today && t('today'),
    dots.length > 0 && t('terms:count.matches', { count: dots.length }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.disc, today && styles.today, selected && styles.chosen]}>
        <Text variant="button" tone={selected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
          {date.day}
        </Text>
        <View style={styles.dots}>
          {dots.slice(0, MAX_DOTS).map(({ key, color }) => (
            <View
              key={key}
              style={[styles.dot, { backgroundColor: color }, selected && styles.chosenDot]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  cell: {
    alignSelf: 'stretch',
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.accent },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  chosenDot: { backgroundColor: palette.onAccent },
}));
