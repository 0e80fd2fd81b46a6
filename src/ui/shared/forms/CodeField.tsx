import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { useAction } from '../hooks/useAction';
import { useToast } from '../overlays/Toasts';
import { BoundText } from './Bound';

type CodeFieldProps = {
  form: { control: Control<{ code: string }>; submit(): void };
  onResend(): Promise<unknown>;
};

/** Takes the code from a mail, and offers to send another. */
export function CodeField({ form, onResend }: CodeFieldProps) {
  const { t } = useTranslation('auth');
  const toast = useToast();
  const resend = useAction(async () => {
    await onResend();
    toast(t('code.resent'));
  });
  return (
    <>
      <BoundText
        autoFocus
        control={form.control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        isCode
      />
      <Button
        kind="quiet"
        label={t('code.resend')}
        isBusy={resend.isRunning}
        onPress={resend.run}
      />
    </>
  );
}
