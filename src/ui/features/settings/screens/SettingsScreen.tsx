import { Screen } from '@ui/shared/components/Screen';

export function SettingsScreen() {
  return <Screen kind="tab" title="Settings" />;
}
