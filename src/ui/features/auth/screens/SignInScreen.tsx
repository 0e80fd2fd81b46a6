import { credentials } from '@turnout/core/model/account';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Stack } from '@ui/shared/components/Stack';
import { PasswordField } from '@ui/shared/forms/PasswordField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../components/EmailField';
import { WelcomeLayout } from '../components/WelcomeLayout';
import { useSignInBy } from '../hooks/useSignInBy';

export function SignInScreen({ navigation: { navigate } }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const [pendingInvite] = usePreference('pendingInvite');
  const form = useSchemaForm(credentials, { email: '', password: '' }, useSignInBy('/auth/login'));
  const typed = () => ({ email: form.getValues('email') });

  return (
    <WelcomeLayout
      footer={
        <>
          <SubmitButton label={t('signIn')} form={form} />
          <Button
            kind="secondary"
            label={t('createAccount')}
            onPress={() => navigate('SignUp', typed())}
          />
        </>
      }
    >
      {!!pendingInvite && <Notice icon="account-group-outline" title={t('invited')} />}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Stack>
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Stack row wrap>
          <Button
            grow
            kind="quiet"
            label={t('forgotPassword')}
            onPress={() => navigate('MailSignIn', { ...typed(), isPasswordForgotten: true })}
          />
          <Button
            grow
            kind="quiet"
            label={t('mailMeALink')}
            onPress={() => navigate('MailSignIn', typed())}
          />
        </Stack>
      </Stack>
    </WelcomeLayout>
  );
}
