import type { Match } from '@turnout/core/model/match';
import { firstWeekdayOf, monthOf } from '@turnout/core/schedule/month';
import { phaseOf } from '@turnout/core/schedule/phase';
import { addDaysToDate } from '@turnout/core/time/zone';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useFormats, useLocale } from '@ui/shared/i18n/useFormats';
import { PHASE_TONES } from '@ui/shared/match/looks';
import { usePalette } from '@ui/shared/theme/theme';
import { SPACE, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { useSwipe } from '../hooks/useSwipe';
import { DayCell } from './DayCell';

const A_SUNDAY = '2023-01-01';
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library's own header, on which its swipe depends, takes its words from one global locale.
const NoHeader = () => null;

type MonthGridProps = {
  now: string;
  today: string;
  day: string;
  matchDays: Record<string, Match[]>;
  onChoose(date: string): void;
  onTurn(step: 1 | -1): void;
};

export function MonthGrid({ now, today, day, matchDays, onChoose, onTurn }: MonthGridProps) {
  const { t } = useTranslation('calendar');
  const palette = usePalette();
  const formats = useFormats();
  const firstWeekday = firstWeekdayOf(useLocale().country);
  const onDayPress = useCallback((date: DateData) => onChoose(date.dateString), [onChoose]);
  const swipe = useSwipe(onTurn);
  const month = monthOf(day);

  const marks: CalendarProps['markedDates'] = {};
  for (const date of [today, day, ...Object.keys(matchDays)]) {
    const dots = matchDays[date]?.map(match => ({
      key: match.id,
      color: palette[PHASE_TONES[phaseOf(match, now)]],
    }));
    marks[date] = { dots, today: date === today, selected: date === day };
  }

  return (
    <Card style={styles.card}>
      <Stack row>
        <Touchable aria-label={t('previousMonth')} onPress={() => onTurn(-1)} style={styles.arrow}>
          <Icon name="chevron-left" size={24} />
        </Touchable>
        <Stack grow>
          <Text role="heading" aria-live="polite" variant="cardTitle" centered>
            {formats.monthAndYear(month)}
          </Text>
        </Stack>
        <Touchable aria-label={t('nextMonth')} onPress={() => onTurn(1)} style={styles.arrow}>
          <Icon name="chevron-right" size={24} />
        </Touchable>
      </Stack>
      <Stack row aria-hidden>
        {Array.from({ length: 7 }, (_, column) => (
          <Stack key={column} grow>
            <Text variant="badge" tone="secondary" centered>
              {formats.weekdayInitial(addDaysToDate(A_SUNDAY, firstWeekday + column))}
            </Text>
          </Stack>
        ))}
      </Stack>
      <View role="radiogroup" aria-label={formats.monthAndYear(month)} {...swipe}>
        <Calendar
          key={month}
          current={month}
          firstDay={firstWeekday}
          hideExtraDays
          disableMonthChange
          markedDates={marks}
          onDayPress={onDayPress}
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={THEME}
          style={styles.days}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the gutter, to keep each day a thumb wide.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * TOUCH_SIZE + 2,
    gap: SPACE.xs,
    paddingHorizontal: 0,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  arrow: {
    width: TOUCH_SIZE + SPACE.sm,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  days: { paddingLeft: 0, paddingRight: 0, userSelect: 'none' },
});
