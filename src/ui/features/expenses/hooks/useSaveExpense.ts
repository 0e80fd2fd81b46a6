import type { Expense, expenseFields } from '@turnout/core/model/expense';
import { toCents } from '@turnout/core/money/cents';
import { payersOf } from '@turnout/core/money/shares';
import { yearOf } from '@turnout/core/time/zone';
import { changedFields } from '@ui/shared/forms/changedFields';
import type { CloseEditor } from '@ui/shared/forms/useEditorForm';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useQueue, useTable } from '@ui/shared/hooks/useTeam';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

type Entered = z.output<typeof expenseFields> & { splitAmong: string[] };

function changesTo(
  opened: Expense,
  { splitAmong, ...fields }: Entered,
): Partial<Entered> | undefined {
  const changed = changedFields(opened, fields);
  const isSplitAsBefore =
    splitAmong.length === opened.shares.length &&
    opened.shares.every(share => splitAmong.includes(share.membershipId));
  return isSplitAsBefore ? changed : { ...changed, splitAmong };
}

/** Queues a new or edited expense, and leaves the editor for the screen that shows it. */
export function useSaveExpense({
  before,
  isFromMatch,
}: {
  before?: Expense;
  isFromMatch: boolean;
}) {
  const { t } = useTranslation('expenses');
  const { confirm } = useDialogs();
  const { newId } = useDevice();
  const navigation = useNavigator();
  const queue = useQueue();
  const memberships = useTable('memberships');
  // Another manager's edit that arrives meanwhile must not count as a change made here.
  const [opened] = useState(before);

  async function mayDropPayers(expense: Expense, kept: string[]) {
    const names = payersOf(expense, memberships)
      .filter(({ member, share }) => toCents(share.paid) > 0 && !kept.includes(member.id))
      .map(({ member }) => member.playerName)
      .join(', ');
    return (
      !names ||
      confirm({ ...t('forgetPayments', { returnObjects: true, names }), isDestructive: true })
    );
  }

  function showNew(expenseId: string, { date, splitAmong }: Entered) {
    if (isFromMatch) navigation.goBack();
    else
      navigation.popTo('Tabs', {
        screen: 'Stats',
        params: { view: 'expenses', year: yearOf(date) },
      });
    if (isFromMatch || splitAmong.length > 0) navigation.navigate('Expense', { expenseId });
  }

  return async function save(entered: Entered, close: CloseEditor) {
    if (!opened) {
      const id = newId();
      await queue({ kind: 'addExpense', id, body: entered });
      return close(() => showNew(id, entered));
    }
    const body = changesTo(opened, entered);
    if (body?.splitAmong && !(await mayDropPayers(before ?? opened, body.splitAmong))) return;
    if (body) await queue({ kind: 'editExpense', id: opened.id, body });
    close();
  };
}
