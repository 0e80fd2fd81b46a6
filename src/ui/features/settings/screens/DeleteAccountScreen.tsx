import { Screen } from '@ui/shared/components/Screen';

export function DeleteAccountScreen() {
  return <Screen kind="pushed" title="DeleteAccount" />;
}
