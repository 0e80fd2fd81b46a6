import { Screen } from '@ui/shared/components/Screen';

export function TeamScreen() {
  return <Screen kind="tab" title="Team" />;
}
