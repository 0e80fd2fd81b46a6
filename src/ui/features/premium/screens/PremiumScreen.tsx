import { Screen } from '@ui/shared/components/Screen';

export function PremiumScreen() {
  return <Screen kind="pushed" title="Premium" />;
}
