import { Screen } from '@ui/shared/components/Screen';

export function HomeScreen() {
  return <Screen kind="tab" title="Home" />;
}
