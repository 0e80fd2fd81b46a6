import { registration } from '@turnout/core/model/account';
import { Screen } from '@ui/shared/components/Screen';
import { NameField } from '@ui/shared/forms/NameField';
import { PasswordField } from '@ui/shared/forms/PasswordField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { Agreement } from '../components/Agreement';
import { EmailField } from '../components/EmailField';
import { useSignInBy } from '../hooks/useSignInBy';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(
    registration,
    { displayName: '', email: route.params?.email ?? '', password: '' },
    useSignInBy('/auth/register'),
  );

  return (
    <Screen title={t('signUp')} footer={<SubmitButton label={t('createAccount')} form={form} />}>
      <NameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        hint={t('emailHint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Agreement />
    </Screen>
  );
}
