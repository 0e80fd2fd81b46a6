import { Screen } from '@ui/shared/components/Screen';

export function HistoryScreen() {
  return <Screen kind="pushed" title="History" />;
}
