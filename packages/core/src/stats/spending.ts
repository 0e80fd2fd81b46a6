import { EXPENSE_CATEGORIES, newestExpenseFirst, type Expense } from '../model/expense';
import { sumAmounts } from '../money/cents';
import { yearOf } from '../time/zone';

const totalOf = (expenses: Expense[]) => sumAmounts(expenses.map(expense => expense.amount));

/** A year's expenses, newest first, with their total and that of each category in use. */
export function spendingOf(all: Record<string, Expense>, year: number) {
  const expenses = Object.values(all)
    .filter(expense => yearOf(expense.date) === year)
    .sort(newestExpenseFirst);
  const byCategory = EXPENSE_CATEGORIES.flatMap(category => {
    const own = expenses.filter(expense => expense.category === category);
    return own.length > 0 ? { category, total: totalOf(own) } : [];
  });
  return { expenses, total: totalOf(expenses), byCategory };
}

export type Spending = ReturnType<typeof spendingOf>;
