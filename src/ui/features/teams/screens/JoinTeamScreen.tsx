import { Screen } from '@ui/shared/components/Screen';

export function JoinTeamScreen() {
  return <Screen kind="pushed" title="JoinTeam" />;
}
