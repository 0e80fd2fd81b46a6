import { Screen } from '@ui/shared/components/Screen';

export function ReportsScreen() {
  return <Screen kind="pushed" title="Reports" />;
}
