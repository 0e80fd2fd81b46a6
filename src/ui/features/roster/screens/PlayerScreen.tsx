import { Screen } from '@ui/shared/components/Screen';

export function PlayerScreen() {
  return <Screen kind="pushed" title="Player" />;
}
