import { selectOpenTeam } from '@data/store/selectors';
import type { Draft } from '@data/sync/writer';
import { isPremium } from '@turnout/core/model/team';
import { membershipOfUser, type TeamState } from '@turnout/core/model/teamState';
import { useCallback, useRef } from 'react';
import type { EqualityFn } from 'react-redux';

import { useNow } from './useNow';
import { useSession, useUserState } from './useSession';

/** Unlike the hooks below, it also serves screens that can show with no team open. */
export const useOpenTeamId = () => useUserState(state => selectOpenTeam(state)?.team.id);

/** A part of the open team. The screen renders again only when that part changes. */
export function useTeamState<Value>(
  select: (state: TeamState) => Value,
  isSame?: EqualityFn<Value>,
): Value {
  // When the team goes, its screens can render once more before they close.
  const last = useRef<TeamState>(undefined);
  return useUserState(state => {
    last.current = selectOpenTeam(state) ?? last.current;
    if (!last.current) throw new Error('No team is open.');
    return select(last.current);
  }, isSame);
}

/** All of the open team. The screen renders again on any change to it. */
export const useWholeTeam = () => useTeamState(state => state);

export const useTeam = () => useTeamState(state => state.team);

/** One of the open team's tables, by id. */
export const useTable = <Table extends Exclude<keyof TeamState, 'team'>>(table: Table) =>
  useTeamState(state => state[table]);

/** The user's own membership of the open team. */
export function useMe() {
  const { userId } = useSession();
  const me = useTeamState(state => membershipOfUser(state, userId));
  if (!me) throw new Error('The open team does not hold its user.');
  return me;
}

export const useIsManager = () => useMe().role === 'manager';

export function useIsPremium(): boolean {
  const team = useTeam();
  return isPremium(team, useNow(team.premiumUntil ? [team.premiumUntil] : []));
}

/** Queues writes to the open team. Resolves once they are stored, and rejects if a rule refuses. */
export function useQueue() {
  const { queue } = useSession();
  const teamId = useTeamState(state => state.team.id);
  return useCallback((...drafts: Draft[]) => queue(teamId, ...drafts), [queue, teamId]);
}
