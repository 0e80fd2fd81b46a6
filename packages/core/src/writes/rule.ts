import { z } from 'zod';

import type { Membership, Role } from '../model/membership';
import type { RowTable, TeamPatch, TeamState } from '../model/teamState';

/** The rows that a rule reads besides the team, so that the server loads no others. */
export type Needs = {
  memberships?: string[] | 'all';
  match?: string;
  /** Also the other matches of `match`'s series. */
  series?: boolean;
  /** The upcoming matches that this membership has answered. */
  matchesAnsweredBy?: string;
  /** Every match and expense that names this membership. */
  historyOf?: string;
  /** Also the answers of each match that is loaded. */
  attendance?: boolean;
  expense?: string;
  expensesOfMatch?: string;
  /** One expense, if the team has any. */
  anyExpense?: boolean;
};

export type Actor = Pick<Membership, 'id' | 'role'>;

/** `id` is the row that the write creates or changes. */
export type Target<Body> = { id: string; body: Body };

type Attempt<Body> = Target<Body> & { actor: Actor; now: string; updatedAt: string };

export type Applied<Reply> = {
  patch: TeamPatch;
  reply: Reply;
  /** Fields that kept a later write's value while the rest of this one was applied. */
  overtaken?: string[];
};

export type Rule<Body extends z.ZodObject = z.ZodObject, Reply extends z.ZodType = z.ZodType> = {
  /** Method and path. `:id` is the target row. */
  route: `${'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
  /** The least role that may try it. */
  role: Role;
  body: Body;
  reply: Reply;
  creates?: RowTable;
  needs(target: Target<z.output<Body>>): Needs;
  /** Pure: returns the changed rows, or throws a Refusal. */
  apply(state: TeamState, attempt: Attempt<z.output<Body>>): Applied<z.output<Reply>>;
};

export function defineRule<Body extends z.ZodObject, Reply extends z.ZodType>(
  rule: Rule<Body, Reply>,
) {
  return rule;
}

export const noBody = z.object({});
export const noReply = z.null();

/** A row from its defaults and the fields that were given. */
export function withDefaults<Row extends object>(defaults: Row, given: NoInfer<Partial<Row>>): Row {
  return {
    ...defaults,
    ...Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined)),
  };
}
