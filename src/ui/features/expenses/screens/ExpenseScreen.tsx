import type { Expense } from '@turnout/core/model/expense';
import { collectionOf } from '@turnout/core/money/shares';
import { Button } from '@ui/shared/components/Button';
import { RoundButton } from '@ui/shared/components/RoundButton';
import { Screen } from '@ui/shared/components/Screen';
import { useIsManager, useTeamState } from '@ui/shared/hooks/useTeam';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { ExpenseFacts } from '../components/ExpenseFacts';
import { ExpenseGone } from '../components/ExpenseGone';
import { HowToPay } from '../components/HowToPay';
import { Payments } from '../components/Payments';
import { useExpenseActions } from '../hooks/useExpenseActions';

function ExpenseDetail({ expense }: { expense: Expense }) {
  const { t } = useTranslation(['expenses', 'common']);
  const { edit, share, remove } = useExpenseActions(expense);
  const isManager = useIsManager();
  const { payers, open } = collectionOf(expense);
  return (
    <Screen
      title={t('title')}
      actions={
        isManager && <RoundButton icon="pencil-outline" label={t('common:edit')} onPress={edit} />
      }
      footer={
        isManager &&
        !!open && <Button icon="share-variant-outline" label={t('common:share')} onPress={share} />
      }
    >
      <ExpenseFacts expense={expense} />
      {!!open && <HowToPay expense={expense} />}
      {payers > 0 && <Payments expense={expense} />}
      {isManager && (
        <Button
          kind="quietDanger"
          icon="trash-can-outline"
          label={t('remove.button')}
          onPress={remove}
        />
      )}
    </Screen>
  );
}

export function ExpenseScreen({ route }: ScreenProps<'Expense'>) {
  const expense = useTeamState(state => state.expenses[route.params.expenseId]);
  return expense ? <ExpenseDetail expense={expense} /> : <ExpenseGone />;
}
