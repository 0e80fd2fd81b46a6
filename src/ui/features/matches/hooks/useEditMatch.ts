import type { Match } from '@turnout/core/model/match';
import { changesOf, type MatchEntry } from '@turnout/core/schedule/matchEntry';
import { isBigMove } from '@turnout/core/schedule/repeats';
import type { CloseEditor } from '@ui/shared/forms/useEditorForm';
import { useQueue, useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

import { formValuesOf } from '../matchForm';
import { useSeries } from './useSeries';

export function useEditMatch(match: Match) {
  const { t } = useTranslation('matches');
  const { choose } = useDialogs();
  const { timeZone } = useTeam();
  const { followers, askScope } = useSeries(match);
  const attendance = useTable('attendance');
  const queue = useQueue();

  const hasAnswersAtStake = ({ id, status }: Match) =>
    status !== 'finished' && attendance[id]?.some(answer => !answer.outdated);

  const askToKeepAnswers = () =>
    choose({
      title: t('move.title'),
      message: t('move.message'),
      choices: [
        {
          value: false,
          icon: 'account-question-outline',
          label: t('move.ask'),
          detail: t('move.askDetail'),
        },
        {
          value: true,
          icon: 'account-check-outline',
          label: t('move.keep'),
          detail: t('move.keepDetail'),
        },
      ],
    });

  async function save(entry: MatchEntry, close: CloseEditor) {
    const changes = changesOf(match, entry, timeZone);
    if (Object.keys(changes).length === 0) return close();

    const isInSeries = followers.length > 0 && match.status !== 'finished';
    const scope = isInSeries ? await askScope({ title: t('editor.seriesTitle') }) : 'this';
    if (!scope) return;

    const edited = scope === 'following' ? [match, ...followers] : [match];
    const move = { from: match.startsAt, to: changes.startsAt ?? match.startsAt };
    const keepAnswers =
      isBigMove(move, timeZone) && edited.some(hasAnswersAtStake) && (await askToKeepAnswers());
    if (keepAnswers === undefined) return;

    await queue({ kind: 'editMatch', id: match.id, body: { ...changes, scope, keepAnswers } });
    close();
  }

  return { initial: formValuesOf(match, timeZone), save };
}
