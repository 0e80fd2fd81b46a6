import { selectOpenTeam } from '@data/store/selectors';
import { useSession } from '@ui/shared/hooks/useSession';
import { useNavigator } from '@ui/shared/navigation/routes';

/** Returns the function that shows a team's Home. */
export function useEnterTeam() {
  const { store, openTeam } = useSession();
  const { popTo } = useNavigator();
  return async (teamId: string) => {
    if (selectOpenTeam(store.getState())?.team.id === teamId) popTo('Tabs', { screen: 'Home' });
    else await openTeam(teamId);
  };
}
