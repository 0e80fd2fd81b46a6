import { CODE_LIFE, codeEntry } from '@turnout/core/model/account';
import { shift } from '@turnout/core/time/instants';
import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { CodeField } from '@ui/shared/forms/CodeField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import { useAction } from '@ui/shared/hooks/useAction';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useMemory, useSession, useUser } from '@ui/shared/hooks/useSession';
import { useTranslation } from 'react-i18next';

import { useSaveAccount } from '../hooks/useSaveAccount';

declare module '@data/store/memory' {
  interface Memory {
    confirmationSentAt?: string;
  }
}

const PATH = '/account/confirm-email';

export function ConfirmEmailScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'confirmEmail' });
  const { clock } = useRuntime();
  const { api } = useSession();
  const { email, createdAt } = useUser();
  // The first code went out at sign-up.
  const [sentAt = createdAt, setSentAt] = useMemory('confirmationSentAt');
  const form = useSchemaForm(codeEntry, { code: '' }, useSaveAccount('POST', PATH, t('done')));

  async function sendCode() {
    await api.call('POST', PATH);
    setSentAt(clock.now());
  }
  const sending = useAction(sendCode);

  if (shift(sentAt, CODE_LIFE.confirmEmail) <= clock.now()) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="email-fast-outline"
          title={t('reason')}
          message={t('willSend', { email })}
        >
          <Button label={t('send')} isBusy={sending.isRunning} onPress={sending.run} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} footer={<SubmitButton label={t('action')} form={form} />}>
      <Notice icon="email-check-outline" title={t('reason')} message={t('sent', { email })} />
      <CodeField form={form} onResend={sendCode} />
    </Screen>
  );
}
