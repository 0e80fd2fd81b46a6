import { selectTeamStates } from '@data/store/selectors';
import { membershipOfUser } from '@turnout/core/model/teamState';
import { useSession, useUser } from '@ui/shared/hooks/useSession';

/** Renames the account, and the user on each roster where they have not been given another name. */
export function useRename() {
  const { store, queue, editAccount } = useSession();
  const user = useUser();

  return async function rename(displayName: string) {
    if (displayName === user.displayName) return;
    for (const state of selectTeamStates(store.getState())) {
      const me = membershipOfUser(state, user.id);
      if (me?.playerName === user.displayName)
        await queue(state.team.id, {
          kind: 'editMember',
          id: me.id,
          body: { playerName: displayName },
        });
    }
    editAccount({ displayName });
  };
}
