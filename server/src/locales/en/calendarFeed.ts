export const calendarFeed = {
  answer: 'Your answer: {{standing}}',
  map: 'Map: {{url}}',
};
