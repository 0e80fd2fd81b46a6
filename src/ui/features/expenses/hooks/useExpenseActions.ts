import type { Expense } from '@turnout/core/model/expense';
import { openListText } from '@turnout/core/money/openList';
import { useAction } from '@ui/shared/hooks/useAction';
import { useShareText } from '@ui/shared/hooks/useShareText';
import { useQueue, useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';

export function useExpenseActions(expense: Expense) {
  const { t } = useTranslation('expenses');
  const { t: paymentWording } = useTranslation('payments');
  const { confirm } = useDialogs();
  const navigation = useNavigator();
  const formats = useFormats();
  const queue = useQueue();
  const state = { team: useTeam(), memberships: useTable('memberships') };

  const share = useShareText(() => openListText(state, expense, formats, paymentWording));
  const remove = useAction(async () => {
    if (!(await confirm({ ...t('remove', { returnObjects: true }), isDestructive: true }))) return;
    await queue({ kind: 'deleteExpense', id: expense.id, body: {} });
    navigation.goBack();
  });

  return {
    edit: () => navigation.navigate('ExpenseEditor', { expenseId: expense.id }),
    share,
    remove: remove.run,
  };
}
