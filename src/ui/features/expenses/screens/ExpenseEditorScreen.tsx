import { Screen } from '@ui/shared/components/Screen';

export function ExpenseEditorScreen() {
  return <Screen kind="pushed" title="ExpenseEditor" />;
}
