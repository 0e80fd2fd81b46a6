import type { z } from 'zod';

import { id as rowId, instant } from '../model/fields';
import type { TeamState } from '../model/teamState';
import { refuse } from '../refusal';
import { answerMatch, moveUp } from './attendance';
import { addExpense, deleteExpense, editExpense, markPaid } from './expenses';
import { createMatch, deleteMatch, editMatch } from './matches';
import { cancelMatch, reinstateMatch } from './matchStatus';
import { mergeMembers } from './merge';
import { recordResult } from './result';
import { addPlayer, editMember, removeMember } from './roster';
import { noReply, type Actor, type Applied, type Rule } from './rule';
import { editTeam } from './team';

/** Every write to a team's data. The server, the phone's instant view and the fake all run these. */
const RULEBOOK = {
  editTeam,
  addPlayer,
  editMember,
  removeMember,
  mergeMembers,
  createMatch,
  editMatch,
  cancelMatch,
  reinstateMatch,
  deleteMatch,
  answerMatch,
  moveUp,
  recordResult,
  addExpense,
  editExpense,
  markPaid,
  deleteExpense,
};

export type WriteKind = keyof typeof RULEBOOK;
export type WriteBody<Kind extends WriteKind> = z.input<(typeof RULEBOOK)[Kind]['body']>;
export type WriteReply<Kind extends WriteKind> = z.output<(typeof RULEBOOK)[Kind]['reply']>;

export const WRITE_KINDS = Object.keys(RULEBOOK) as WriteKind[];

/** `id` is the row that it creates or changes, and `body` has passed the rule's schema. */
export type Write = {
  kind: WriteKind;
  id: string;
  body: Record<string, unknown>;
  updatedAt?: string;
};

export function ruleOf(kind: WriteKind): Rule {
  return RULEBOOK[kind] as Rule;
}

export function routeOf(kind: WriteKind) {
  const [method, path] = ruleOf(kind).route.split(' ') as [
    'POST' | 'PUT' | 'PATCH' | 'DELETE',
    string,
  ];
  return { method, path };
}

export function successStatusOf(kind: WriteKind): number {
  const { creates, reply } = ruleOf(kind);
  if (reply === noReply) return 204;
  return creates ? 201 : 200;
}

/** The HTTP request that carries a write. */
export function requestOf(write: Write & { teamId: string; key: string }) {
  const { kind, id, body, updatedAt, teamId, key } = write;
  const { method, path } = routeOf(kind);
  return {
    method,
    path: path.replace(':teamId', teamId).replace(':id', id),
    headers: { 'idempotency-key': key },
    body: { ...body, ...(ruleOf(kind).creates && { id }), updatedAt },
  };
}

/** What the body of that request may hold. */
export function requestBodyOf(kind: WriteKind) {
  const { body, creates } = ruleOf(kind);
  const schema = body.safeExtend({
    updatedAt: instant.optional(),
    ...(creates && { id: rowId.optional() }),
  });
  return schema as z.ZodType<{ id?: string; updatedAt?: string } & Write['body']>;
}

/** A create that is sent again is answered with its row. Other content under that id is refused. */
function repeatCreate(row: Record<string, unknown>, { body }: Write): Applied<unknown> {
  const differs = Object.entries(body).some(
    ([field, value]) => field in row && row[field] !== value,
  );
  return differs ? refuse('id_taken') : { patch: {}, reply: row };
}

export function applyWrite(
  state: TeamState,
  write: Write,
  actor: Actor,
  now: string,
): Applied<unknown> {
  const rule = ruleOf(write.kind);
  if (rule.role === 'manager' && actor.role !== 'manager') refuse('managers_only');
  const existing = rule.creates && state[rule.creates][write.id];
  if (existing) return repeatCreate(existing, write);
  // A deletion names only an id, so no two rows of a team may share one.
  if (
    rule.creates &&
    [state.memberships, state.matches, state.expenses].some(rows => write.id in rows)
  )
    refuse('id_taken');
  // A clock that runs ahead must not win against everything written after it.
  const updatedAt = write.updatedAt && write.updatedAt < now ? write.updatedAt : now;
  return rule.apply(state, { id: write.id, body: write.body, actor, now, updatedAt });
}
