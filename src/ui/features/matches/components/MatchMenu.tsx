import type { Match } from '@turnout/core/model/match';
import type { Phase } from '@turnout/core/schedule/phase';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { useAction } from '@ui/shared/hooks/useAction';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

import { useManageMatch } from '../hooks/useManageMatch';

/** What a manager can do with a match, besides what stands on the screen. */
export function MatchMenu({ match, phase }: { match: Match; phase: Phase }) {
  const { t } = useTranslation(['matches', 'common']);
  const { choose } = useDialogs();
  const manage = useManageMatch(match);
  const open = useAction(async () => {
    const chosen = await choose<keyof typeof manage>({
      title: match.opponent,
      choices: [
        { value: 'edit', icon: 'pencil-outline', label: t('common:edit') },
        phase === 'upcoming' && {
          value: 'record',
          icon: 'scoreboard-outline',
          label: t('recordResult'),
        },
        phase === 'finished' && {
          value: 'record',
          icon: 'scoreboard-outline',
          label: t('correctResult'),
        },
        { value: 'addExpense', icon: 'cash-plus', label: t('addExpense') },
        phase === 'cancelled' && {
          value: 'reinstate',
          icon: 'calendar-refresh-outline',
          label: t('reinstate.action'),
        },
        match.status === 'scheduled' && {
          value: 'cancel',
          icon: 'calendar-remove-outline',
          label: t('cancel.action'),
          isDestructive: true,
        },
        {
          value: 'remove',
          icon: 'trash-can-outline',
          label: t('delete.action'),
          isDestructive: true,
        },
      ],
    });
    if (chosen) await manage[chosen]();
  });
  return <RoundButton icon="dots-horizontal" label={t('common:more')} onPress={open.run} />;
}
