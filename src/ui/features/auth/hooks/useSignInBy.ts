import type { SignIn } from '@turnout/core/model/account';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useLocale } from '@ui/shared/i18n/useFormats';

/** Gives the function that posts a form to a sign-in route and opens the account that it answers with. */
export function useSignInBy(path: '/auth/login' | '/auth/register') {
  const { publicApi, signIn } = useRuntime();
  const { locale } = useLocale();
  return async (values: object) =>
    signIn(await publicApi.call<SignIn>('POST', path, { ...values, locale }));
}
