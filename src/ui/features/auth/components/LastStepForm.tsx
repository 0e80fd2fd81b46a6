import { nameEntry, passwordChange } from '@turnout/core/model/account';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { NameField } from '@ui/shared/forms/NameField';
import { PasswordField } from '@ui/shared/forms/PasswordField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { useAction } from '@ui/shared/hooks/useAction';
import { useTranslation } from 'react-i18next';

import type { LastStep } from '../hooks/useRedeemMail';
import { Agreement } from './Agreement';

function NameForm({ save }: LastStep) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(nameEntry, { displayName: '' }, name =>
    save('PATCH', '/account', name),
  );
  return (
    <Screen title={t('signUp')} footer={<SubmitButton label={t('continue')} form={form} />}>
      <Notice icon="hand-wave-outline" {...t('welcome', { returnObjects: true })} />
      <NameField
        autoFocus
        control={form.control}
        name="displayName"
        onSubmitEditing={form.submit}
      />
      <Agreement />
    </Screen>
  );
}

function NewPasswordForm({ asks, save, skip }: LastStep) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(passwordChange, { password: '' }, change =>
    save('PUT', '/account/password', change),
  );
  const skipping = useAction(skip);
  return (
    <Screen title={t('password')} footer={<SubmitButton label={t('savePassword')} form={form} />}>
      <Notice
        icon="lock-reset"
        title={t('choosePassword.title')}
        message={t(asks === 'endedPassword' ? 'choosePassword.ended' : 'choosePassword.effect')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('newPassword')}
        onSubmitEditing={form.submit}
      />
      <Button kind="quiet" label={t('notNow')} isBusy={skipping.isRunning} onPress={skipping.run} />
    </Screen>
  );
}

export function LastStepForm(step: LastStep) {
  return step.asks === 'name' ? <NameForm {...step} /> : <NewPasswordForm {...step} />;
}
