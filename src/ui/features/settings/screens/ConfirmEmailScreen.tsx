import { Screen } from '@ui/shared/components/Screen';

export function ConfirmEmailScreen() {
  return <Screen kind="pushed" title="ConfirmEmail" />;
}
