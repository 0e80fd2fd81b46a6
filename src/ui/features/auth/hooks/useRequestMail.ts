import { usePreference, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useState } from 'react';

export function useRequestMail(isPasswordForgotten: boolean) {
  const { publicApi } = useRuntime();
  const { locale } = useLocale();
  const [, setPasswordResetFor] = usePreference('passwordResetFor');
  const [sentTo, setSentTo] = useState<string>();

  async function send(email: string) {
    await publicApi.call('POST', '/auth/magic-link', { email, locale });
    setPasswordResetFor(isPasswordForgotten ? email : null);
    setSentTo(email);
  }

  return { sentTo, send, startAgain: () => setSentTo(undefined) };
}
