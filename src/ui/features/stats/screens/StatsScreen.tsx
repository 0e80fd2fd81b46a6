import { Screen } from '@ui/shared/components/Screen';

export function StatsScreen() {
  return <Screen kind="tab" title="Stats" />;
}
