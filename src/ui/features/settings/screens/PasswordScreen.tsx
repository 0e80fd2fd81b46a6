import { passwordChange } from '@turnout/core/model/account';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { Text } from '@ui/shared/components/Text';
import { PasswordField } from '@ui/shared/forms/PasswordField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { useUser } from '@ui/shared/hooks/useSession';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { useSaveAccount } from '../hooks/useSaveAccount';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const { email, hasPassword } = useUser();
  const form = useSchemaForm(
    passwordChange,
    { currentPassword: hasPassword ? '' : undefined, password: '' },
    useSaveAccount('PUT', '/account/password', t('password.saved')),
  );

  return (
    <Screen
      title={t(hasPassword ? 'password.change' : 'password.set')}
      footer={<SubmitButton label={t('auth:savePassword')} form={form} />}
    >
      <Text tone="secondary">{t('auth:choosePassword.effect')}</Text>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth:newPassword')}
        onSubmitEditing={form.submit}
      />
      {hasPassword && (
        <Button
          kind="quiet"
          label={t('auth:forgotPassword')}
          onPress={() => navigation.navigate('MailSignIn', { email, isPasswordForgotten: true })}
        />
      )}
    </Screen>
  );
}
