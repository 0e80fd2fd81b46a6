import { refuse } from '@turnout/core/refusal';
import { membersToNudge } from '@turnout/core/reminders/chasing';
import { requireMember } from '@turnout/core/writes/lookups';

import type { FakeRequest, FakeRoutes, World } from '../world';

/** The fake sends no mail and serves no pages, so its links lead nowhere. */
export function chasingRoutes({
  address,
  accounts,
  teams,
  teamOfMatch,
  enter,
  clock,
}: World): FakeRoutes {
  const nudgeTimes = new Map<string, string>();
  const calendarLinkIds = new Map<string, string>();

  const linkedPlayer = ({ user, teamId, id }: FakeRequest) =>
    requireMember(enter(teams.get(teamId), user.id, 'manager').team.state, id);

  return {
    'POST /matches/:id/nudge'({ user, id: matchId }) {
      const { team, member } = enter(teamOfMatch(matchId), user.id, 'manager');
      const silent = membersToNudge(team.state, {
        matchId,
        managerId: member.id,
        lastNudgedAt: nudgeTimes.get(matchId),
        now: clock(),
      });
      const reached = silent
        .map(({ userId }) => accounts.get(userId ?? '')?.user)
        .filter(reader => reader?.emailConfirmed && reader.mailEnabled).length;
      if (reached > 0) nudgeTimes.set(matchId, clock());
      return { body: { unanswered: silent.length, reached } };
    },
    'POST /teams/:teamId/memberships/:id/answer-link'(request) {
      if (!linkedPlayer(request).active) refuse('not_found');
      return { status: 201, body: { url: `${address}/answer/${crypto.randomUUID()}` } };
    },
    'DELETE /teams/:teamId/memberships/:id/answer-link'(request) {
      linkedPlayer(request);
      return { status: 204 };
    },
    'GET /account/calendar-link': ({ user }) => ({
      body: { id: calendarLinkIds.get(user.id) ?? null },
    }),
    'POST /account/calendar-link'({ user }) {
      const id = crypto.randomUUID();
      calendarLinkIds.set(user.id, id);
      return { status: 201, body: { id, url: `${address}/calendar/${id}.ics` } };
    },
    'DELETE /account/calendar-link'({ user }) {
      calendarLinkIds.delete(user.id);
      return { status: 204 };
    },
  };
}
