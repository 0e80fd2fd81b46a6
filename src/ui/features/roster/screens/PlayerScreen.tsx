import { managesTeam } from '@turnout/core/model/membership';
import { findMember } from '@turnout/core/model/teamState';
import { Chip } from '@ui/shared/components/Chip';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { Screen } from '@ui/shared/components/Screen';
import { useIsManager, useMe, useTeamState } from '@ui/shared/hooks/useTeam';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { Avatar } from '@ui/shared/team/Avatar';
import { useTranslation } from 'react-i18next';

import { AnswerLinkRows } from '../components/AnswerLinkRows';
import { Banner } from '../components/Banner';
import { ManageMember } from '../components/ManageMember';
import { PlayerFigures } from '../components/PlayerFigures';
import { RestoreButton } from '../components/RestoreButton';
import { useMemberFacts } from '../hooks/useMemberFacts';

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>) {
  const { t } = useTranslation(['roster', 'common', 'terms']);
  const member = useTeamState(state => findMember(state, route.params.membershipId));
  const factsOf = useMemberFacts();
  const isManager = useIsManager();
  const isMe = useMe().id === member?.id;

  if (!member) {
    return (
      <Screen title={t('player.title')}>
        <EmptyState icon="account-off-outline" title={t('player.gone')} />
      </Screen>
    );
  }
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
      <Banner
        picture={<Avatar player={member} size={80} />}
        name={member.playerName}
        facts={factsOf(member)}
      >
        {managesTeam(member) && <Chip tone="accent" label={t('terms:role.manager')} />}
      </Banner>
      {isManager && <RestoreButton member={member} />}
      <PlayerFigures member={member} />
      <AnswerLinkRows member={member} />
      {isManager && <ManageMember member={member} />}
    </Screen>
  );
}
