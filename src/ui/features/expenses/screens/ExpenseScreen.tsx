import { Screen } from '@ui/shared/components/Screen';

export function ExpenseScreen() {
  return <Screen kind="pushed" title="Expense" />;
}
