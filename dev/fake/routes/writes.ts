import type { BackendReply } from '@domain/backend';
import { parseInput, refuse } from '@turnout/core/refusal';
import { HEADERS } from '@turnout/core/sync/changes';
import {
  applyWrite,
  requestBodyOf,
  ruleOf,
  successStatusOf,
  WRITE_KINDS,
  type WriteKind,
} from '@turnout/core/writes/rulebook';

import type { FakeRequest, FakeRoutes, World } from '../world';

export function writeRoutes({ teams, teamOfMatch, enter, save, clock }: World): FakeRoutes {
  const repliesByKey = new Map<string, BackendReply>();
  const deletedIds = new Set<string>();

  function perform(kind: WriteKind, request: FakeRequest): BackendReply {
    const { creates } = ruleOf(kind);
    const { id: givenId, updatedAt, ...body } = parseInput(requestBodyOf(kind), request.body);
    const id = creates ? (givenId ?? crypto.randomUUID()) : request.id || request.teamId;
    const named = request.teamId ? teams.get(request.teamId) : teamOfMatch(id);
    const { team, member } = enter(named, request.user.id);

    const { patch, reply, overtaken } = applyWrite(
      team.state,
      { kind, id, body, updatedAt },
      member,
      clock(),
    );
    if (creates && deletedIds.has(id)) refuse('id_taken');
    patch.deleted?.forEach(deleted => deletedIds.add(deleted));
    const headers = {
      [HEADERS.revision]: String(save(team, patch)),
      [HEADERS.overtaken]: overtaken?.join() || undefined,
    };
    return { status: successStatusOf(kind), headers, body: reply };
  }

  const route = (kind: WriteKind) => (request: FakeRequest) => {
    const key = `${request.user.id} ${kind} ${request.path} ${request.headers?.['idempotency-key'] ?? crypto.randomUUID()}`;
    const reply = repliesByKey.get(key) ?? perform(kind, request);
    repliesByKey.set(key, reply);
    return reply;
  };

  return Object.fromEntries(WRITE_KINDS.map(kind => [ruleOf(kind).route, route(kind)]));
}
