import { Screen } from '@ui/shared/components/Screen';

export function CalendarScreen() {
  return <Screen kind="tab" title="Calendar" />;
}
