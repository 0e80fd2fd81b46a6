import { newestExpenseFirst, type Expense, type Share } from '../model/expense';
import { byPlayerName, type Membership } from '../model/membership';
import { fromCents, sumAmounts, toCents } from './cents';

const excess = (amount: string, over: string) =>
  toCents(amount) > toCents(over) ? fromCents(toCents(amount) - toCents(over)) : undefined;

/** What is left to pay, if anything. */
export const owedOn = (share: Share) => excess(share.amount, share.paid);

/** What is due back, if the share shrank after it was paid. */
export const overpaidOn = (share: Share) => excess(share.paid, share.amount);

/** How far the collecting has come. One player's overpayment settles nobody else's share. */
export function collectionOf({ shares }: Pick<Expense, 'shares'>) {
  const debts = shares.flatMap(share => owedOn(share) ?? []);
  return {
    payers: shares.length,
    settled: shares.length - debts.length,
    open: debts.length > 0 ? sumAmounts(debts) : undefined,
  };
}

export type Payer = { member: Membership; share: Share };

/** Those who share an expense, by name. */
export function payersOf({ shares }: Expense, memberships: Record<string, Membership>): Payer[] {
  return shares
    .flatMap(share => {
      const member = memberships[share.membershipId];
      return member ? { member, share } : [];
    })
    .sort((a, b) => byPlayerName(a.member, b.member));
}

/** What one member has yet to pay, newest first. */
export function debtsOf(expenses: Record<string, Expense>, membershipId: string) {
  return Object.values(expenses)
    .flatMap(expense => {
      const owed = owedBy(expense, membershipId);
      return owed ? { expense, owed } : [];
    })
    .sort((a, b) => newestExpenseFirst(a.expense, b.expense));
}

export function owedBy({ shares }: Expense, membershipId: string): string | undefined {
  const own = shares.find(share => share.membershipId === membershipId);
  return own && owedOn(own);
}
