import type { Match } from '@turnout/core/model/match';
import { useQueue } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

import { useSeries } from './useSeries';

export function useManageMatch(match: Match) {
  const { t } = useTranslation('matches');
  const navigation = useNavigator();
  const queue = useQueue();
  const { confirm } = useDialogs();
  const { followers, askScope } = useSeries(match);
  const matchId = match.id;

  async function changeStatus(change: 'cancel' | 'reinstate') {
    const { seriesTitle, keep, ...wording } = t(change, { returnObjects: true });
    const question = { ...wording, cancel: keep, isDestructive: change === 'cancel' };
    const scope =
      followers.length > 0
        ? await askScope({ ...question, title: seriesTitle })
        : (await confirm(question)) && 'this';
    if (scope) await queue({ kind: `${change}Match`, id: matchId, body: { scope } });
  }

  return {
    edit: () => navigation.navigate('MatchEditor', { matchId }),
    record: () => navigation.navigate('RecordResult', { matchId }),
    addExpense: () => navigation.navigate('ExpenseEditor', { matchId }),
    cancel: () => changeStatus('cancel'),
    reinstate: () => changeStatus('reinstate'),
    async remove() {
      if (!(await confirm({ ...t('delete', { returnObjects: true }), isDestructive: true })))
        return;
      await queue({ kind: 'deleteMatch', id: matchId, body: {} });
      navigation.goBack();
    },
  };
}
