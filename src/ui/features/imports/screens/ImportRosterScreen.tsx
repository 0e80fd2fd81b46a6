import { Screen } from '@ui/shared/components/Screen';

export function ImportRosterScreen() {
  return <Screen kind="pushed" title="ImportRoster" />;
}
