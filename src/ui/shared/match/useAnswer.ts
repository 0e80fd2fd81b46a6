import type { Response } from '@turnout/core/model/attendance';
import type { Match } from '@turnout/core/model/match';

import { useQueue } from '../hooks/useTeam';
import { useErrorText } from '../i18n/useErrorText';
import { useToast } from '../overlays/Toasts';

/** Answers for the user, or for the given member. Unlike `useAction`, it lets a quick second tap through. */
export function useAnswer({ id, startsAt }: Match) {
  const queue = useQueue();
  const toast = useToast();
  const errorText = useErrorText();
  return (response: Response, membershipId?: string) =>
    queue({
      kind: 'answerMatch',
      id,
      body: { response, membershipId, forStartsAt: startsAt },
    }).catch(error => toast(errorText(error), 'failed'));
}
