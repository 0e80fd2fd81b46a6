import { Screen } from '@ui/shared/components/Screen';

export function CreateTeamScreen() {
  return <Screen kind="pushed" title="CreateTeam" />;
}
