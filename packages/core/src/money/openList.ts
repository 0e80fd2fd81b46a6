import type { TFunction } from 'i18next';

import type { Expense } from '../model/expense';
import type { TeamState } from '../model/teamState';
import type { Formats } from '../wording/formats';
import { collectionOf, owedOn, payersOf } from './shares';

/** For the group chat: who has yet to pay their share of an expense, and how to pay. */
export function openListText(
  { team, memberships }: Pick<TeamState, 'team' | 'memberships'>,
  expense: Expense,
  formats: Formats,
  t: TFunction<'payments'>,
): string {
  const money = (amount: string) => formats.money(amount, expense.currency);
  const { settled, payers } = collectionOf(expense);
  const debts = payersOf(expense, memberships).flatMap(({ member, share }) => {
    const owed = owedOn(share);
    return owed ? `${member.playerName} – ${money(owed)}` : [];
  });
  return [
    `${team.name} · ${expense.description}`,
    `${formats.date(expense.date)} · ${money(expense.amount)}`,
    t('settled', { settled, payers }),
    '',
    t('stillToPay'),
    ...debts.map((debt, index) => `${index + 1}. ${debt}`),
    '',
    team.paymentNote,
  ]
    .join('\n')
    .trim();
}
