import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { Screen } from '@ui/shared/components/Screen';
import { SubTabs } from '@ui/shared/components/SubTabs';
import { useNavigator, type TabRoutes } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { ExpensesView } from '../components/ExpensesView';
import { PerformanceView } from '../components/PerformanceView';
import { YearPicker } from '../components/YearPicker';
import { useStatsYear } from '../hooks/useStatsYear';

export function StatsScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Stats'>) {
  const { t } = useTranslation(['stats', 'common', 'terms']);
  const { navigate } = useNavigator();
  const view = route.params?.view ?? 'performance';
  const { year, years } = useStatsYear(view, route.params?.year);
  return (
    <Screen
      kind="tab"
      title={t('common:tabs.Stats')}
      hasOwnScroll={view === 'expenses'}
      actions={
        <>
          <YearPicker
            years={years}
            value={year}
            onChange={chosen => navigation.setParams({ year: chosen })}
          />
          <RoundButton
            icon="export-variant"
            label={t('export')}
            onPress={() => navigate('Reports', { year })}
          />
        </>
      }
    >
      <SubTabs
        label={t('common:tabs.Stats')}
        options={[
          { value: 'performance', label: t('performance') },
          { value: 'expenses', label: t('terms:expenses') },
        ]}
        value={view}
        onChange={chosen => navigation.setParams({ view: chosen })}
      />
      {view === 'expenses' ? (
        <ExpensesView key={year} year={year} />
      ) : (
        <PerformanceView year={year} />
      )}
    </Screen>
  );
}
