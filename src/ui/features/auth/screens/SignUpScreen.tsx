import { registration } from '@turnout/core/model/account';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { BoundText } from '@ui/shared/forms/Bound';
import { PasswordField } from '@ui/shared/forms/PasswordField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { useOpenLegalPage } from '@ui/shared/hooks/useOpenLegalPage';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../components/EmailField';
import { useSignInBy } from '../hooks/useSignInBy';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const openLegalPage = useOpenLegalPage();
  const form = useSchemaForm(
    registration,
    { displayName: '', email: route.params?.email ?? '', password: '' },
    useSignInBy('/auth/register'),
  );

  return (
    <Screen title={t('signUp')} footer={<SubmitButton label={t('createAccount')} form={form} />}>
      <BoundText
        control={form.control}
        name="displayName"
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="name"
        autoCapitalize="words"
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
      <Stack>
        <Text tone="secondary" centered>
          {t('agreement')}
        </Text>
        <Stack row wrap justify="center">
          <Button kind="quiet" label={t('terms')} onPress={() => openLegalPage('terms')} />
          <Button kind="quiet" label={t('privacy')} onPress={() => openLegalPage('privacy')} />
        </Stack>
      </Stack>
    </Screen>
  );
}
