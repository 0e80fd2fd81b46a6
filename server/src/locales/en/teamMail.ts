export const teamMail = {
  intro: {
    reminder: 'Hi {{name}}, it’s nearly time to play.',
    nudge: 'Hi {{name}}, your team is waiting to hear whether you can play.',
    cancelled: 'Hi {{name}}, the following will not be played.',
    reinstated: 'Hi {{name}}, the following will be played after all.',
    moved: 'Hi {{name}}, please note the new time.',
    newVenue: 'Hi {{name}}, please note the new venue.',
    movedUp: 'Hi {{name}}, good news.',
    short: 'Hi {{name}}, your team is now below its minimum.',
  },
  map: 'Open the map',
  answer: 'Answer now',
  openApp: 'Open in Turnout',
  footnote: 'You get this email as a member of {{team}}. Time zone: {{timeZone}}.',
  unsubscribe: {
    action: 'Stop team emails',
    title: 'Stop team emails?',
    warning:
      'You will no longer be emailed reminders, cancellations or changes for any of your teams.',
    doneTitle: 'Team emails are off',
    done: 'You can turn them back on in Turnout, under Settings.',
    goneTitle: 'This link no longer works',
    gone: 'Use the link in a newer email, or turn team emails off in Turnout, under Settings.',
  },
};
