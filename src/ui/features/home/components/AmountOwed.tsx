import { sumAmounts } from '@turnout/core/money/cents';
import { debtsOf } from '@turnout/core/money/shares';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { useMe, useTable, useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { CATEGORY_ICONS } from '@ui/shared/team/categoryIcons';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function AmountOwed() {
  const { t } = useTranslation('expenses');
  const { navigate } = useNavigator();
  const { choose } = useDialogs();
  const { currency, paymentNote } = useTeam();
  const formats = useFormats();
  const expenses = useTable('expenses');
  const myId = useMe().id;
  const debts = useMemo(() => debtsOf(expenses, myId), [expenses, myId]);
  if (debts.length === 0) return null;

  const only = debts.length === 1 ? debts[0]?.expense : undefined;
  const total = sumAmounts(debts.map(debt => debt.owed));
  const title = t('youOwe', { amount: formats.money(total, currency) });

  const pickExpense = () =>
    choose({
      title,
      message: paymentNote,
      choices: debts.map(({ expense, owed }) => ({
        value: expense.id,
        label: expense.description,
        detail: `${formats.money(owed, currency)} · ${formats.date(expense.date)}`,
        icon: CATEGORY_ICONS[expense.category],
      })),
    });

  async function open() {
    const expenseId = only?.id ?? (await pickExpense());
    if (expenseId) navigate('Expense', { expenseId });
  }

  return (
    <RowGroup>
      <Row
        leading={<Icon name="wallet-outline" size={24} tone="warning" />}
        title={title}
        detail={only?.description ?? t('count', { count: debts.length })}
        onPress={open}
      />
    </RowGroup>
  );
}
