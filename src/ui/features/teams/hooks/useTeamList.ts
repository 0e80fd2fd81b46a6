import { selectTeamStates } from '@data/store/selectors';
import type { TeamState } from '@turnout/core/model/teamState';
import { useDeviceState } from '@ui/shared/hooks/useRuntime';
import { useUserState } from '@ui/shared/hooks/useSession';

type TeamList = { kind: 'loading' | 'offline' | 'empty' } | { kind: 'ready'; teams: TeamState[] };

const byName = (a: TeamState, b: TeamState) => a.team.name.localeCompare(b.team.name);

export function useTeamList(): TeamList {
  const teams = useUserState(selectTeamStates);
  const hasListed = useUserState(state => state.memory.hasListedTeams);
  const isOffline = useDeviceState(state => state.isOffline);
  if (teams.length > 0) return { kind: 'ready', teams: [...teams].sort(byName) };
  if (hasListed) return { kind: 'empty' };
  return { kind: isOffline ? 'offline' : 'loading' };
}
