import { SPORT_TRAITS } from '@turnout/core/model/sports';
import type { Leader } from '@turnout/core/stats/players';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { RecordSummary } from '@ui/shared/team/RecordSummary';
import { useTranslation } from 'react-i18next';

import { useYearStats } from '../hooks/useYearStats';
import { Leaderboard } from './Leaderboard';
import { MonthChart } from './MonthChart';

export function PerformanceView({ year }: { year: number }) {
  const { t } = useTranslation(['stats', 'results', 'terms']);
  const { navigate } = useNavigator();
  const { teamUnit } = SPORT_TRAITS[useTeam().sport];
  const stats = useYearStats(year);
  const openHistory = () => navigate('History');
  const matchesOf = ({ played }: Leader) => t('terms:count.matches', { count: played });

  if (stats.played === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('empty.title', { year })}
        message={t('empty.message')}
      >
        <Button
          kind="secondary"
          icon="history"
          label={t('results:history.title')}
          onPress={openHistory}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Card>
        <RecordSummary record={stats} />
      </Card>
      <MonthChart
        title={t(`perMonth.${teamUnit}`)}
        scored={stats.goalsPerMonth}
        conceded={stats.goalsAgainstPerMonth}
      />
      <Leaderboard
        title={t('terms:topScorers')}
        leaders={stats.topScorers}
        figureOf={leader => leader.goals}
        detailOf={matchesOf}
      />
      <Leaderboard
        title={t('terms:assistLeaders')}
        leaders={stats.assistLeaders}
        figureOf={leader => leader.assists}
        detailOf={matchesOf}
      />
      <Leaderboard
        title={t('turnout')}
        leaders={stats.turnout}
        figureOf={({ going }) =>
          t('percent', { percent: Math.round((100 * going) / stats.played) })
        }
        detailOf={({ going }) => t('wentTo', { going, count: stats.played })}
      />
      <RowGroup>
        <Row
          icon="history"
          title={t('results:history.title')}
          detail={t('everyResult')}
          onPress={openHistory}
        />
      </RowGroup>
    </>
  );
}
