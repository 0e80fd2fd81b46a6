import { findMember } from '@turnout/core/model/teamState';
import { GoneScreen } from '@ui/shared/components/GoneScreen';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { Screen } from '@ui/shared/components/Screen';
import { useIsManager, useMe, useTeamState } from '@ui/shared/hooks/useTeam';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { AnswerLinkRows } from '../components/AnswerLinkRows';
import { ManageMember } from '../components/ManageMember';
import { PlayerBanner } from '../components/PlayerBanner';
import { PlayerFigures } from '../components/PlayerFigures';
import { RestoreButton } from '../components/RestoreButton';

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>) {
  const { t } = useTranslation(['roster', 'common']);
  const member = useTeamState(state => findMember(state, route.params.membershipId));
  const isManager = useIsManager();
  const isMe = useMe().id === member?.id;

  if (!member)
    return (
      <GoneScreen header={t('player.title')} icon="account-off-outline" title={t('player.gone')} />
    );
  const edit = () => navigation.navigate('PlayerEditor', { membershipId: member.id });
  return (
    <Screen
      title={t('player.title')}
      actions={
        (isManager || isMe) && (
          <RoundButton icon="pencil-outline" label={t('common:edit')} onPress={edit} />
        )
      }
    >
      <PlayerBanner member={member} />
      {isManager && <RestoreButton member={member} />}
      <PlayerFigures member={member} />
      {isManager && member.active && <AnswerLinkRows member={member} />}
      {isManager && <ManageMember member={member} />}
    </Screen>
  );
}
