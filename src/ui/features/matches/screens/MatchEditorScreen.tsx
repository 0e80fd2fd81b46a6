import { Screen } from '@ui/shared/components/Screen';

export function MatchEditorScreen() {
  return <Screen kind="pushed" title="MatchEditor" />;
}
