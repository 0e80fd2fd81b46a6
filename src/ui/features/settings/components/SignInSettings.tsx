import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { useAction } from '@ui/shared/hooks/useAction';
import { useUser } from '@ui/shared/hooks/useSession';
import { useSignOut } from '@ui/shared/hooks/useSignOut';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

export function SignInSettings() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigator();
  const { hasPassword } = useUser();
  const signOut = useAction(useSignOut());
  return (
    <Section title={t('account')}>
      <RowGroup>
        <Row
          icon="lock-outline"
          title={t(hasPassword ? 'password.change' : 'password.set')}
          onPress={() => navigate('Password')}
        />
        <Row
          icon="logout"
          title={t('signOut')}
          trailing={null}
          isBusy={signOut.isRunning}
          onPress={signOut.run}
        />
        <Row
          isDestructive
          icon="trash-can-outline"
          title={t('deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
