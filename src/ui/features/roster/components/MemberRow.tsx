import { managesTeam, type Membership } from '@turnout/core/model/membership';
import { Chip } from '@ui/shared/components/Chip';
import { Row } from '@ui/shared/components/Row';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Avatar } from '@ui/shared/team/Avatar';
import { useTranslation } from 'react-i18next';

import { useMemberFacts } from '../hooks/useMemberFacts';

export function MemberRow({ member }: { member: Membership }) {
  const { t } = useTranslation('terms');
  const { navigate } = useNavigator();
  const factsOf = useMemberFacts();
  const isManager = managesTeam(member);
  return (
    <Row
      leading={<Avatar player={member} />}
      title={member.playerName}
      detail={factsOf(member) || (isManager ? undefined : t('role.player'))}
      trailing={null}
      badge={isManager && <Chip tone="accent" label={t('role.manager')} />}
      onPress={() => navigate('Player', { membershipId: member.id })}
    />
  );
}
