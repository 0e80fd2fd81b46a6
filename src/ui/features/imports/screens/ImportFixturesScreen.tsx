import { Screen } from '@ui/shared/components/Screen';

export function ImportFixturesScreen() {
  return <Screen kind="pushed" title="ImportFixtures" />;
}
