import { Screen } from '@ui/shared/components/Screen';

export function InviteScreen() {
  return <Screen kind="pushed" title="Invite" />;
}
