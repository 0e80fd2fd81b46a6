import { z } from 'zod';

import { amount } from '../money/amount';
import { id, line, plainDate } from './fields';

export const EXPENSE_CATEGORIES = ['field', 'referee', 'equipment', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseFields = z.object({
  description: line(1, 120),
  amount,
  date: plainDate,
  category: z.enum(EXPENSE_CATEGORIES),
  matchId: id.nullable(),
});

const share = z.object({ membershipId: z.string(), amount: z.string(), paid: z.string() });
export type Share = z.infer<typeof share>;

export const expenseRow = expenseFields.extend({
  id: z.string(),
  teamId: z.string(),
  amount: z.string(),
  currency: z.string(),
  shares: z.array(share),
});
export type Expense = z.infer<typeof expenseRow>;

export function newestExpenseFirst(a: Expense, b: Expense): number {
  return a.date + a.id < b.date + b.id ? 1 : -1;
}
