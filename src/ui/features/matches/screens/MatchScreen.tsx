import { Screen } from '@ui/shared/components/Screen';

export function MatchScreen() {
  return <Screen kind="pushed" title="Match" />;
}
