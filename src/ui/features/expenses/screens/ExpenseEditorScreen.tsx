import { useTeamState } from '@ui/shared/hooks/useTeam';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { ExpenseEditor } from '../components/ExpenseEditor';
import { ExpenseGone } from '../components/ExpenseGone';

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>) {
  const { expenseId = '', matchId = '' } = route.params ?? {};
  const expense = useTeamState(state => state.expenses[expenseId]);
  const match = useTeamState(state => state.matches[matchId]);
  return expenseId && !expense ? (
    <ExpenseGone />
  ) : (
    <ExpenseEditor expense={expense} match={match} />
  );
}
