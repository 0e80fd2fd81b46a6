import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { useTeamState } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

/** Stays until somebody has joined the team's founder. */
export function InvitePrompt() {
  const { t } = useTranslation('home');
  const { navigate } = useNavigator();
  const isAlone = useTeamState(
    state =>
      Object.values(state.memberships).filter(member => member.active && member.userId).length ===
      1,
  );
  if (!isAlone) return null;
  return (
    <RowGroup>
      <Row
        icon="account-multiple-plus-outline"
        title={t('invite.title')}
        detail={t('invite.detail')}
        onPress={() => navigate('Invite')}
      />
    </RowGroup>
  );
}
