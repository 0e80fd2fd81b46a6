import { isFinished, type Match } from '@turnout/core/model/match';
import { Screen } from '@ui/shared/components/Screen';
import { Bound } from '@ui/shared/forms/Bound';
import { useTeamState } from '@ui/shared/hooks/useTeam';
import { MatchGone } from '@ui/shared/match/MatchGone';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { PlayerOfMatchRow } from '../components/PlayerOfMatchRow';
import { ResultFooter } from '../components/ResultFooter';
import { Scoreboard } from '../components/Scoreboard';
import { ScorerList } from '../components/ScorerList';
import { useResultForm } from '../hooks/useResultForm';

function ResultEditor({ match }: { match: Match }) {
  const { t } = useTranslation('results');
  const { form, sheet } = useResultForm(match);
  return (
    <Screen
      title={t(isFinished(match) ? 'correct' : 'record')}
      footer={<ResultFooter form={form} />}
    >
      <Scoreboard control={form.control} opponent={match.opponent} />
      <Bound control={form.control} name="playerOfMatchId">
        {field => <PlayerOfMatchRow players={sheet.players} {...field} />}
      </Bound>
      <ScorerList control={form.control} sheet={sheet} />
    </Screen>
  );
}

export function RecordResultScreen({ route }: ScreenProps<'RecordResult'>) {
  const match = useTeamState(state => state.matches[route.params.matchId]);
  return match ? <ResultEditor match={match} /> : <MatchGone />;
}
