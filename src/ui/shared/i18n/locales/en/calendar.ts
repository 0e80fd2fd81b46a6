export const calendar = {
  history: 'History',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  today: 'Today',
  freeDay: 'No match on this day',
  addOnDay: 'Tap to schedule one',
  comingUp: 'Coming up',
  shareFixtures: 'Share fixtures',
  showMore: 'Show more',
  importFixtures: 'Import fixtures',
  importDetail: 'A whole season from the league’s file',
};
