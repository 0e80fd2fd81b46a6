import { useMemory, useSession, useUser } from '@ui/shared/hooks/useSession';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useEffect } from 'react';

declare module '@data/store/memory' {
  interface Memory {
    lastLocale?: string;
  }
}

/**
 * Gives the account, and so its emails, the language that this phone shows.
 * It acts only on a change here, so two phones in two languages do not take turns.
 */
export function useAccountLocale() {
  const { editAccount } = useSession();
  const { locale } = useLocale();
  const isAccountsOwn = locale.startsWith(useUser().locale);
  const [lastLocale, setLastLocale] = useMemory('lastLocale');

  useEffect(() => {
    if (locale === lastLocale) return;
    setLastLocale(locale);
    if (!isAccountsOwn) editAccount({ locale });
  }, [locale, lastLocale, setLastLocale, isAccountsOwn, editAccount]);
}
