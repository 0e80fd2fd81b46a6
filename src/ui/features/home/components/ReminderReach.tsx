export function ReminderReach() {
  return null;
}
