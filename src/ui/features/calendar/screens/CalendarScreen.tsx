import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { monthOf } from '@turnout/core/schedule/month';
import { Button } from '@ui/shared/components/Button';
import { Pill } from '@ui/shared/components/Pill';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { Section } from '@ui/shared/components/Section';
import { useIsManager } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { TeamTimeNote } from '@ui/shared/match/TeamTimeNote';
import { useNavigator, type TabRoutes } from '@ui/shared/navigation/routes';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ComingUp } from '../components/ComingUp';
import { FixtureList } from '../components/FixtureList';
import { MonthGrid } from '../components/MonthGrid';
import { useCalendar } from '../hooks/useCalendar';

export function CalendarScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Calendar'>) {
  const { t } = useTranslation(['calendar', 'common', 'matches']);
  const { navigate } = useNavigator();
  const formats = useFormats();
  const isManager = useIsManager();
  const chosen = route.params?.date;
  const choose = useCallback((date: string) => navigation.setParams({ date }), [navigation]);
  const { now, today, day, matchDays, ofDay, coming, dayInMonthBeside } = useCalendar(chosen);
  const schedule = (date?: string) => navigate('MatchEditor', { date });

  const actions = (
    <>
      <RoundButton icon="history" label={t('history')} onPress={() => navigate('History')} />
      {isManager && (
        <RoundButton
          isPrimary
          icon="plus"
          label={t('matches:schedule')}
          onPress={() => schedule(chosen)}
        />
      )}
    </>
  );

  return (
    <Screen kind="tab" title={t('common:tabs.Calendar')} actions={actions}>
      <MonthGrid
        {...{ now, today, day, matchDays }}
        onChoose={choose}
        onTurn={step => choose(dayInMonthBeside(step))}
      />
      <TeamTimeNote at={ofDay[0]?.startsAt ?? now} />
      <Section
        title={formats.longDay(day)}
        action={
          monthOf(day) !== monthOf(today) && (
            <Pill label={t('today')} onPress={() => choose(today)} />
          )
        }
      >
        {ofDay.length > 0 ? (
          <FixtureList matches={ofDay} now={now} />
        ) : (
          <RowGroup>
            <Row
              icon="calendar-blank-outline"
              title={t('freeDay')}
              {...(isManager && { detail: t('addOnDay'), onPress: () => schedule(day) })}
            />
          </RowGroup>
        )}
      </Section>
      {coming.length > 0 && <ComingUp coming={coming} listedAbove={ofDay} now={now} />}
      {isManager && (
        <Button
          kind="secondary"
          icon="calendar-import-outline"
          label={t('importFixtures')}
          onPress={() => navigate('ImportFixtures')}
        />
      )}
    </Screen>
  );
}
