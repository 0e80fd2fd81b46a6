import { leaveAccount, sendEverything } from '@data/session/leaveAccount';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../overlays/Dialogs';
import { useRuntime } from './useRuntime';

/** The function gives false if the user would rather keep their unsent changes and stay. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const { confirm } = useDialogs();
  const runtime = useRuntime();

  return async function signOut(): Promise<boolean> {
    const session = runtime.currentSession();
    if (!session) return true;
    const question = { ...t('discardUnsent', { returnObjects: true }), isDestructive: true };
    const mayLeave = (await sendEverything(session)) || (await confirm(question));
    if (mayLeave) await leaveAccount(runtime);
    return mayLeave;
  };
}
