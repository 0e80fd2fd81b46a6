import type { TFunction } from 'i18next';

import { decimalsOf } from '../money/cents';
import { languageOf } from '../wording/languages';
import { sharedTranslator } from '../wording/translator';
import { toCsv, type Cell } from './csv';
import type { ExpenseReport, LeaderReport, Report } from './report';

type Words = TFunction<['reports', 'terms']>;

function leaderRows({ leaders, unit }: LeaderReport, t: Words): Cell[][] {
  const figures = [t(`terms:unit.${unit}`), t('terms:unit.assists')];
  return [
    [t('rank'), t('player'), t('shirtNumber'), ...figures, t('playerId')],
    ...leaders.map(leader => [
      leader.rank,
      leader.playerName,
      leader.shirtNumber,
      leader.goals,
      leader.assists,
      // Two players can share both name and number.
      leader.membershipId,
    ]),
  ];
}

function expenseRows({ expenses, byCategory, total, currency }: ExpenseReport, t: Words): Cell[][] {
  const money = (amount: string) => [
    { amount: Number(amount).toFixed(decimalsOf(currency)) },
    currency,
  ];
  const headings = [t('date'), t('description'), t('category'), t('amount'), t('currency')];
  return [
    headings,
    ...expenses.map(({ date, description, category, amount }) => [
      date,
      description,
      t(`terms:category.${category}`),
      ...money(amount),
    ]),
    // An empty row keeps the totals out of a spreadsheet's sorting and filtering.
    headings.map(() => null),
    ...byCategory.map(part => [
      null,
      t('terms:total'),
      t(`terms:category.${part.category}`),
      ...money(part.total),
    ]),
    [null, t('terms:total'), null, ...money(total)],
  ];
}

export function reportAsCsv(report: Report, locale: string): string {
  const t = sharedTranslator.getFixedT<['reports', 'terms']>(languageOf(locale), [
    'reports',
    'terms',
  ]);
  return toCsv(report.kind === 'expenses' ? expenseRows(report, t) : leaderRows(report, t), locale);
}
