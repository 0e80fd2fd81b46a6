import { z } from 'zod';

import { expenseFields, expenseRow, type Expense } from '../model/expense';
import { id as rowId } from '../model/fields';
import { LIMITS } from '../model/limits';
import type { TeamState } from '../model/teamState';
import { fromCents, isPayable, shareOf } from '../money/cents';
import { refuse } from '../refusal';
import { editFields, isOvertaken, stamped } from './latestWins';
import { namedMember, requireExpense } from './lookups';
import { defineRule, noBody, noReply, type Needs, type Target } from './rule';

const NOTHING = fromCents(0);

const expenseBody = expenseFields.partial({ matchId: true }).extend({
  splitAmong: z
    .array(rowId)
    .max(LIMITS.memberships)
    .optional()
    .describe('Membership ids; empty for no split'),
});

function expenseNeeds({ id, body }: Target<Partial<z.output<typeof expenseBody>>>): Needs {
  return { expense: id, match: body.matchId ?? undefined, memberships: body.splitAmong };
}

function checkExpense(
  state: TeamState,
  { amount, matchId }: { amount?: string; matchId?: string | null },
) {
  const { currency } = state.team;
  if (matchId && !state.matches[matchId]) refuse('unknown_match', { field: 'matchId' });
  if (amount && !isPayable(amount, currency))
    refuse('whole_amounts_only', { field: 'amount', currency });
}

function payersNamed(state: TeamState, ids: string[]): string[] {
  return [...new Set(ids.map(id => namedMember(state, id, 'splitAmong').id))].sort();
}

/** Divides the amount anew. What each payer has paid stays paid. */
function split(expense: Expense, payers: string[]): Expense {
  const shares = payers.map((membershipId, index) => ({
    membershipId,
    amount: shareOf(expense.amount, expense.currency, payers.length, index),
    paid: expense.shares.find(share => share.membershipId === membershipId)?.paid ?? NOTHING,
  }));
  return { ...expense, shares };
}

const saved = (expense: Expense) => ({ patch: { expenses: [expense] }, reply: expense });

export const addExpense = defineRule({
  route: 'POST /teams/:teamId/expenses',
  role: 'manager',
  creates: 'expenses',
  body: expenseBody,
  reply: expenseRow,
  needs: expenseNeeds,
  apply(state, { id, body: { splitAmong = [], matchId = null, ...fields } }) {
    const expense = {
      ...fields,
      id,
      matchId,
      teamId: state.team.id,
      currency: state.team.currency,
      shares: [],
    };
    checkExpense(state, expense);
    return saved(split(expense, payersNamed(state, splitAmong)));
  },
});

export const editExpense = defineRule({
  route: 'PATCH /teams/:teamId/expenses/:id',
  role: 'manager',
  body: expenseBody.partial(),
  reply: expenseRow,
  needs: expenseNeeds,
  apply(state, { id, body, updatedAt }) {
    const before = requireExpense(state, id);
    checkExpense(state, body);

    // Joined into one value, the payers are a field like any other.
    const payers = before.shares.map(share => share.membershipId).join();
    const changes = {
      ...body,
      splitAmong: body.splitAmong && payersNamed(state, body.splitAmong).join(),
    };
    const { row, overtaken } = editFields({ ...before, splitAmong: payers }, changes, updatedAt);
    const { splitAmong, ...expense } = row;
    const isSplitAsBefore = splitAmong === payers && expense.amount === before.amount;
    return {
      ...saved(isSplitAsBefore ? expense : split(expense, splitAmong.split(',').filter(Boolean))),
      overtaken,
    };
  },
});

export const markPaid = defineRule({
  route: 'PUT /teams/:teamId/expenses/:id/payment',
  role: 'manager',
  body: z.object({ membershipId: rowId, paid: z.boolean() }),
  reply: expenseRow,
  needs: ({ id, body }) => ({ expense: id, memberships: [body.membershipId] }),
  apply(state, { id, body, updatedAt }) {
    const before = requireExpense(state, id);
    const payer = namedMember(state, body.membershipId, 'membershipId');
    const own =
      before.shares.find(share => share.membershipId === payer.id) ?? refuse('not_sharing');
    const field = `paid:${payer.id}`;
    if (isOvertaken(before, field, updatedAt)) refuse('overtaken');
    const shares = before.shares.map(share =>
      share === own ? { ...own, paid: body.paid ? own.amount : NOTHING } : share,
    );
    return saved(stamped({ ...before, shares }, field, updatedAt));
  },
});

export const deleteExpense = defineRule({
  route: 'DELETE /teams/:teamId/expenses/:id',
  role: 'manager',
  body: noBody,
  reply: noReply,
  needs: ({ id }) => ({ expense: id }),
  apply: (state, { id }) => ({ patch: { deleted: [requireExpense(state, id).id] }, reply: null }),
});
