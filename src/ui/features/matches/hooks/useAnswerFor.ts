import type { Standing } from '@turnout/core/model/attendance';
import type { Match } from '@turnout/core/model/match';
import type { Membership } from '@turnout/core/model/membership';
import { useAction } from '@ui/shared/hooks/useAction';
import { useIsManager, useQueue } from '@ui/shared/hooks/useTeam';
import { useAnswer } from '@ui/shared/match/useAnswer';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

/** What a tap on a name does: a manager can answer for them, and anyone else gets their page. */
export function useAnswerFor(match: Match) {
  const { t } = useTranslation(['matches', 'terms']);
  const { choose } = useDialogs();
  const { navigate } = useNavigator();
  const isManager = useIsManager();
  const queue = useQueue();
  const answer = useAnswer(match);

  const ask = (title: string, standing: Standing) =>
    choose({
      title,
      choices: [
        standing === 'waiting' && {
          value: 'moveUp',
          icon: 'arrow-up',
          label: t('answers.moveUp'),
          detail: t('answers.moveUpDetail'),
        },
        (standing === 'notGoing' || standing === 'noAnswer') && {
          value: 'going',
          icon: 'check',
          label: t('terms:standing.going'),
        },
        standing !== 'notGoing' && {
          value: 'notGoing',
          icon: 'close',
          label: t('terms:standing.notGoing'),
        },
        { value: 'view', icon: 'account-outline', label: t('answers.viewPlayer') },
      ],
    });

  return useAction(async ({ id: membershipId, playerName }: Membership, standing: Standing) => {
    const chosen = isManager ? await ask(playerName, standing) : 'view';
    if (chosen === 'view') navigate('Player', { membershipId });
    else if (chosen === 'moveUp')
      await queue({ kind: 'moveUp', id: match.id, body: { membershipId } });
    else if (chosen) await answer(chosen, membershipId);
  }).run;
}
