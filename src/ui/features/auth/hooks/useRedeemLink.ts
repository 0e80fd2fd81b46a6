import { failureOf } from '@data/api/apiClient';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import { useErrorText } from '@ui/shared/i18n/useErrorText';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRedeemMail, type LastStep } from './useRedeemMail';

type State =
  | { kind: 'asking'; email: string }
  | { kind: 'redeeming' }
  | { kind: 'spent' }
  | { kind: 'failed'; reason: string }
  | { kind: 'accepted'; lastStep: LastStep };

/** Spends a link at once, unless someone is signed in, who is asked first. */
export function useRedeemLink(token: string) {
  const [user] = usePreference('user');
  const errorText = useErrorText();
  const { redeem, lastStep } = useRedeemMail();
  const [progress, setProgress] = useState<State>(
    user ? { kind: 'asking', email: user.email } : { kind: 'redeeming' },
  );

  const spend = useEffectEvent(() =>
    redeem({ token }).catch(error =>
      setProgress(
        failureOf(error)?.code === 'code_invalid'
          ? { kind: 'spent' }
          : { kind: 'failed', reason: errorText(error) },
      ),
    ),
  );
  useEffect(() => {
    if (progress.kind === 'redeeming') void spend();
  }, [progress.kind]);

  const state: State = lastStep ? { kind: 'accepted', lastStep } : progress;
  return { state, start: () => setProgress({ kind: 'redeeming' }) };
}
