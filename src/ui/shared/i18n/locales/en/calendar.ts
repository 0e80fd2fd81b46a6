export const calendar = {
  history: 'History',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  today: 'Today',
  freeDay: 'No match on this day',
  addOnDay: 'Tap to schedule one',
  comingUp: 'Coming up',
  noOthers: 'No other match is scheduled yet.',
  showMore: 'Show more',
  importFixtures: 'Import fixtures',
};
