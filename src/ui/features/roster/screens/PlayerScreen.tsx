import { findMember } from '@turnout/core/model/teamState';
import { Screen } from '@ui/shared/components/Screen';
import { useTeamState } from '@ui/shared/hooks/useTeam';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { AnswerLinkRows } from '../components/AnswerLinkRows';
import { PlayerFigures } from '../components/PlayerFigures';

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const member = useTeamState(state => findMember(state, route.params.membershipId));
  return (
    <Screen title={member?.playerName}>
      {member && <PlayerFigures member={member} />}
      {member && <AnswerLinkRows member={member} />}
    </Screen>
  );
}
