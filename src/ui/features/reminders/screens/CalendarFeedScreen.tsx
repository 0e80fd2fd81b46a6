import { Screen } from '@ui/shared/components/Screen';

export function CalendarFeedScreen() {
  return <Screen kind="pushed" title="CalendarFeed" />;
}
