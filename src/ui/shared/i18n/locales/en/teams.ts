export const teams = {
  name: 'Team name',
  sport: 'Sport',
  crest: { add: 'Add crest', change: 'Change crest', remove: 'Remove crest' },
  picker: {
    title: 'Your teams',
    welcome: 'Welcome',
    running: {
      title: 'Running a team?',
      message: 'Schedule its matches, see who is coming and keep the season’s stats.',
    },
    invited: {
      title: 'Playing in one?',
      message: 'Join with the 6-character code or the link from your manager.',
    },
    offline: {
      title: 'Your teams could not be loaded',
      message: 'Go online once, and they stay on this phone.',
    },
  },
  create: {
    title: 'New team',
    action: 'Create team',
  },
  join: {
    title: 'Join a team',
    action: 'Join team',
    code: 'Invite code',
    typed: {
      title: 'Enter your code',
      message: 'It has 6 characters. Anyone on the team can see it on their Team tab.',
    },
    linked: {
      title: 'You are invited',
      message: 'Join to see the team’s matches and say whether you are coming.',
    },
  },
  settings: {
    title: 'Team settings',
    color: 'Team colour',
    matches: 'Matches',
    minPlayers: 'Minimum players',
    maxPlayers: {
      label: 'Player limit',
      placeholder: 'No limit',
      hint: 'For new matches. Anyone beyond it joins a waitlist.',
    },
    timeZone: {
      label: 'Time zone',
      searchLabel: 'Search by city or country',
      hint: 'Everyone sees match times in this zone.',
    },
    money: 'Money',
    currency: { label: 'Currency', searchLabel: 'Search by code, name or country' },
    paymentNote: {
      label: 'Payment note',
      placeholder: 'Bank details, or who takes cash',
      hint: 'Tells players how to pay their share.',
    },
    moreFound: 'There are more. Keep typing to narrow them down.',
    nothingFound: 'Nothing found. Try the English name.',
  },
  colors: {
    green: 'Green',
    teal: 'Teal',
    skyBlue: 'Sky blue',
    blue: 'Blue',
    navy: 'Navy',
    purple: 'Purple',
    claret: 'Claret',
    red: 'Red',
    orange: 'Orange',
    yellow: 'Yellow',
    white: 'White',
    black: 'Black',
  },
  delete: {
    label: 'Delete team',
    title: 'Delete {{team}}?',
    message: 'Its matches, results, expenses and pictures go for everyone. This cannot be undone.',
    messageWithPremium:
      'Its matches, results, expenses and pictures go for everyone. This cannot be undone. The Premium subscription runs on until its buyer cancels it in the store.',
    action: 'Delete for everyone',
  },
};
