import { Screen } from '@ui/shared/components/Screen';

export function PlayerEditorScreen() {
  return <Screen kind="pushed" title="PlayerEditor" />;
}
