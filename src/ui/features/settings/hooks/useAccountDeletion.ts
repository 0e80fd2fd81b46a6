import { sendEverything } from '@data/session/leaveAccount';
import { selectTeamStates } from '@data/store/selectors';
import type { UserState } from '@data/store/userStore';
import { createSelector } from '@reduxjs/toolkit';
import type { Successors } from '@turnout/core/model/account';
import { handoversOf } from '@turnout/core/writes/accountDeletion';
import { useAction } from '@ui/shared/hooks/useAction';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSession, useUserState } from '@ui/shared/hooks/useSession';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const selectHandovers = createSelector(
  [selectTeamStates, (state: UserState) => state.userId],
  handoversOf,
);

export function useAccountDeletion() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { signOut } = useRuntime();
  const session = useSession();
  const { confirm } = useDialogs();
  const toast = useToast();
  const handovers = useUserState(selectHandovers);
  const [chosen, setChosen] = useState<Successors>({});

  // Someone who was chosen and has left since gives way to the default.
  const successors: Successors = {};
  for (const { team, candidates } of handovers) {
    const successor = candidates.find(({ id }) => id === chosen[team.id]) ?? candidates[0];
    if (successor) successors[team.id] = successor.id;
  }

  /** Warns on what the server holds now, which may be more than the screen knew. */
  async function isConfirmed() {
    await sendEverything(session);
    await session.syncAccount();
    const warnings = selectHandovers(session.store.getState())
      .filter(({ candidates }) => candidates.length === 0)
      .map(({ team }) => t('teamGoes', { team: team.name }));
    return confirm({
      title: t('question'),
      message: [...warnings, t('final')].join('\n'),
      action: t('action'),
      isDestructive: true,
    });
  }

  const deletion = useAction(async () => {
    if (!(await isConfirmed())) return;
    // A poll would take the deletion for a forced sign-out, which keeps the user's data on the phone.
    session.setVisible(false);
    try {
      await session.api.call('DELETE', '/account', { successors });
      await signOut();
      toast(t('done'));
    } finally {
      session.setVisible(true);
    }
  });

  return {
    handovers,
    successors,
    choose: (teamId: string, membershipId: string) =>
      setChosen({ ...chosen, [teamId]: membershipId }),
    deletion,
  };
}
