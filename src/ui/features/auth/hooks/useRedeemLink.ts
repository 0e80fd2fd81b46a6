import { failureOf } from '@data/api/apiClient';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import { useErrorText } from '@ui/shared/i18n/useErrorText';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRedeemMail, type LastStep } from './useRedeemMail';

type State =
  | { status: 'asking'; email: string }
  | { status: 'redeeming' }
  | { status: 'spent' }
  | { status: 'failed'; reason: string }
  | { status: 'accepted'; lastStep: LastStep };

/** Spends a link at once, unless someone is signed in, who is asked first. */
export function useRedeemLink(token: string) {
  const [user] = usePreference('user');
  const errorText = useErrorText();
  const { redeem, lastStep } = useRedeemMail();
  const [progress, setProgress] = useState<State>(
    user ? { status: 'asking', email: user.email } : { status: 'redeeming' },
  );

  const spend = useEffectEvent(() =>
    redeem({ token }).catch(error =>
      setProgress(
        failureOf(error)?.code === 'code_invalid'
          ? { status: 'spent' }
          : { status: 'failed', reason: errorText(error) },
      ),
    ),
  );
  useEffect(() => {
    if (progress.status === 'redeeming') void spend();
  }, [progress.status]);

  const state: State = lastStep ? { status: 'accepted', lastStep } : progress;
  return { state, start: () => setProgress({ status: 'redeeming' }) };
}
