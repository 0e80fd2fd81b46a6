export const answerPage = {
  greeting: 'Hi {{name}}, can you play? One tap tells your team.',
  noMatchTitle: 'No upcoming match',
  noMatch: 'Keep this link, {{name}}. New matches will show up here.',
  map: 'Map',
  saved: {
    going: 'You’re going.',
    waiting: 'The match is full. You’re number {{place}} on the waitlist.',
    notGoing: 'You’re not going.',
  },
  moved: 'This match has moved. Please answer again.',
  footnote: 'This link answers for you, so keep it to yourself. Time zone: {{timeZone}}.',
  goneTitle: 'This link no longer works',
  gone: 'Ask your team’s manager for a new one.',
};
