import { Screen } from '@ui/shared/components/Screen';

export function PasswordScreen() {
  return <Screen kind="pushed" title="Password" />;
}
