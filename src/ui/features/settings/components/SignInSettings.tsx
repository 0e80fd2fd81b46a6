import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { useAction } from '@ui/shared/hooks/useAction';
import { useUser } from '@ui/shared/hooks/useSession';
import { useSignOut } from '@ui/shared/hooks/useSignOut';
import { useNavigator } from '@ui/shared/navigation/routes';
import { usePalette } from '@ui/shared/theme/theme';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

export function SignInSettings() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigator();
  const { accent } = usePalette();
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
          trailing={signOut.isRunning ? <ActivityIndicator aria-hidden color={accent} /> : null}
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
