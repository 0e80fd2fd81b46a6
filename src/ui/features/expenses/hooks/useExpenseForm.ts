import { turnoutOf } from '@turnout/core/model/attendance';
import { expenseFields, type Expense } from '@turnout/core/model/expense';
import type { Match } from '@turnout/core/model/match';
import { decimalsOf, isPayable } from '@turnout/core/money/cents';
import { dateOf } from '@turnout/core/time/zone';
import { useEditorForm } from '@ui/shared/forms/useEditorForm';
import { useNow } from '@ui/shared/hooks/useNow';
import { useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useLocale } from '@ui/shared/i18n/useFormats';
import type { TFunction } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveExpense } from './useSaveExpense';

const schemaFor = (currency: string, t: TFunction<['expenses', 'errors']>) =>
  expenseFields.extend({
    amount: expenseFields.shape.amount.refine(
      amount => isPayable(amount, currency),
      t('errors:whole_amounts_only', { currency }),
    ),
    // Null while the expense is not split.
    splitAmong: z.array(z.string()).min(1, t('split.choose')).nullable(),
  });

function asTyped({ amount, currency }: Expense, locale: string): string {
  return Number(amount).toLocaleString(locale, {
    useGrouping: false,
    minimumFractionDigits: decimalsOf(currency),
  });
}

export type ExpenseOrigin = { expense?: Expense; match?: Match };

export function useExpenseForm({ expense, match }: ExpenseOrigin) {
  const { t } = useTranslation(['expenses', 'errors']);
  const { locale } = useLocale();
  const { team, memberships, attendance } = useWholeTeam();
  const now = useNow();
  const save = useSaveExpense({ before: expense, isFromMatch: Boolean(match) });

  const form = useEditorForm(
    schemaFor(team.currency, t),
    {
      description: expense?.description ?? '',
      amount: expense ? asTyped(expense, locale) : '',
      date: expense?.date ?? dateOf(match?.startsAt ?? now, team.timeZone),
      category: expense?.category ?? 'field',
      matchId: expense?.matchId ?? match?.id ?? null,
      splitAmong: expense?.shares.length ? expense.shares.map(share => share.membershipId) : null,
    },
    ({ splitAmong, ...fields }, close) => save({ ...fields, splitAmong: splitAmong ?? [] }, close),
  );
  const [amount, date, matchId, splitAmong] = useWatch({
    control: form.control,
    name: ['amount', 'date', 'matchId', 'splitAmong'],
  });

  const goingTo = (id: string | null) =>
    id ? turnoutOf(memberships, attendance[id]).going.map(member => member.id) : [];
  const going = goingTo(matchId);

  /** A new split follows the match, until the manager chooses players. */
  function chooseMatch(id: string | null) {
    const isDefaultSplit = !expense?.shares.length && splitAmong?.join() === going.join();
    form.setValue('matchId', id, { shouldDirty: true });
    if (isDefaultSplit) {
      form.setValue('splitAmong', goingTo(id));
      form.clearErrors('splitAmong');
    }
  }

  return { form, amount, date, matchId, going, chooseMatch };
}
