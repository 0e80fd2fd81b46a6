import { Screen } from '@ui/shared/components/Screen';

export function TeamSettingsScreen() {
  return <Screen kind="pushed" title="TeamSettings" />;
}
