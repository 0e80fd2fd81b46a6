import { isFinished, type Match } from '@turnout/core/model/match';
import { phaseOf, turningPointsOf } from '@turnout/core/schedule/phase';
import { Screen } from '@ui/shared/components/Screen';
import { useNow } from '@ui/shared/hooks/useNow';
import { useIsManager, useTeamState } from '@ui/shared/hooks/useTeam';
import { MatchGone } from '@ui/shared/match/MatchGone';
import { RsvpCard } from '@ui/shared/match/RsvpCard';
import { TeamTimeNote } from '@ui/shared/match/TeamTimeNote';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { AnswerGroups } from '../components/AnswerGroups';
import { ChaseButtons } from '../components/ChaseButtons';
import { MatchButtons } from '../components/MatchButtons';
import { MatchHeading } from '../components/MatchHeading';
import { MatchInfo } from '../components/MatchInfo';
import { MatchMenu } from '../components/MatchMenu';
import { MatchScorers } from '../components/MatchScorers';
import { RecordAgainst } from '../components/RecordAgainst';

function MatchDetail({ match }: { match: Match }) {
  const { t } = useTranslation('matches');
  const isManager = useIsManager();
  const phase = phaseOf(match, useNow(turningPointsOf(match)));
  const isComing = phase === 'upcoming' || phase === 'inProgress';
  return (
    <Screen title={t('title')} actions={isManager && <MatchMenu match={match} phase={phase} />}>
      <MatchHeading match={match} phase={phase} />
      <TeamTimeNote at={match.startsAt} />
      <MatchInfo match={match} />
      <MatchButtons match={match} phase={phase} />
      {isComing && <RsvpCard match={match} hasStarted={phase === 'inProgress'} />}
      {isFinished(match) && <MatchScorers match={match} />}
      {phase === 'finished' && <RecordAgainst match={match} />}
      {isManager && phase === 'upcoming' && <ChaseButtons match={match} />}
      <AnswerGroups match={match} />
      {phase !== 'finished' && <RecordAgainst match={match} />}
    </Screen>
  );
}

export function MatchScreen({ route }: ScreenProps<'Match'>) {
  const match = useTeamState(state => state.matches[route.params.matchId]);
  return match ? <MatchDetail match={match} /> : <MatchGone />;
}
