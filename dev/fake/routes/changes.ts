import { emptyTeamState, ROW_TABLES, type TeamState } from '@turnout/core/model/teamState';
import { parseInput } from '@turnout/core/refusal';
import { changesQuery, resumeFrom } from '@turnout/core/sync/changes';
import { packAttendance } from '@turnout/core/sync/packedAttendance';
import { SECOND } from '@turnout/core/time/instants';

import type { FakeRoutes, FakeTeam, World } from '../world';

function difference(before: TeamState, after: TeamState) {
  const changed = <Row>(old: Record<string, Row>, now: Record<string, Row>) =>
    Object.fromEntries(Object.entries(now).filter(([id, row]) => old[id] !== row));
  return {
    ...Object.fromEntries(
      ROW_TABLES.map(table => [table, Object.values(changed<object>(before[table], after[table]))]),
    ),
    attendance: packAttendance(changed(before.attendance, after.attendance)),
    deleted: ROW_TABLES.flatMap(table =>
      Object.keys(before[table]).filter(id => !after[table][id]),
    ),
  };
}

function nextChange(team: FakeTeam, seconds: number, signal?: AbortSignal) {
  return new Promise<void>(resolve => {
    const wake = () => {
      clearTimeout(timer);
      team.polls.delete(wake);
      resolve();
    };
    const timer = setTimeout(wake, seconds * SECOND);
    team.polls.add(wake);
    signal?.addEventListener('abort', wake);
  });
}

export function changeRoutes({ teams, enter, epoch }: World): FakeRoutes {
  return {
    async 'GET /teams/:teamId/changes'({ user, teamId, query, signal }) {
      const asked = parseInput(changesQuery, query);
      const open = () => enter(teams.get(teamId), user.id).team;
      const since = resumeFrom(asked, { epoch, revision: open().history.length });
      if (since === open().history.length && asked.wait > 0)
        await nextChange(open(), asked.wait, signal);

      const { state, history } = open();
      const full = since === 0;
      const before = full ? emptyTeamState(state.team) : history[since];
      if (!before) return { status: 204 };
      const team = full || before.team !== state.team ? state.team : undefined;
      return {
        body: { revision: history.length, epoch, full, team, ...difference(before, state) },
      };
    },
  };
}
