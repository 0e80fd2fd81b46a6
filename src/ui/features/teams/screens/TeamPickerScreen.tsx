import { Screen } from '@ui/shared/components/Screen';

export function TeamPickerScreen() {
  return <Screen kind="first" title="TeamPicker" />;
}
