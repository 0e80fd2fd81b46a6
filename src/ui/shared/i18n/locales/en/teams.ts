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
    fromPhone:
      'The team takes this phone’s time zone and currency. You can change all of it later.',
  },
  join: {
    title: 'Join a team',
    action: 'Join team',
    code: 'Invite code',
    typed: {
      title: 'Enter your code',
      message: 'It has 6 characters. Anyone in the team finds it on their Team tab.',
    },
    linked: {
      title: 'You are invited',
      message: 'Join to see the team’s matches and say whether you are coming.',
    },
  },
};
