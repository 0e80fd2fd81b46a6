import { Screen } from '@ui/shared/components/Screen';

export function AccountSettingsScreen() {
  return <Screen kind="pushed" title="AccountSettings" />;
}
