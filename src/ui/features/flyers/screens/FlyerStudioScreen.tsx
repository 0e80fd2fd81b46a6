import { Screen } from '@ui/shared/components/Screen';

export function FlyerStudioScreen() {
  return <Screen kind="pushed" title="FlyerStudio" />;
}
