export const home = {
  switcher: {
    open: '{{team}}, switch team',
    title: 'Your teams',
    next: 'Next: {{kickOff}}',
    create: 'Create team',
    join: 'Join team',
  },
  nextMatch: 'Next match',
  versus: 'VS',
  countdown: {
    letter: { days: 'd', hours: 'h', minutes: 'm', seconds: 's' },
    spoken: 'Starts in {{days}}, {{hours}} and {{minutes}}',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
  flyer: 'Flyer',
  map: 'Map',
  noMatch: {
    title: 'No upcoming match',
    manager: 'Put the next one on the calendar, and the team can answer with one tap.',
    player: 'It will show here as soon as a manager schedules it.',
  },
  invite: {
    title: 'Invite your players',
    detail: 'Send the group chat a link to join',
  },
};
