export const appLinkPages = {
  join: {
    title: 'You are invited to a team',
    message: 'Open this invite in Turnout, or choose Join team there and type this code.',
  },
  signIn: {
    title: 'Sign in to Turnout',
    message:
      'Open this link on the phone that has Turnout, or type the code from the email into the app.',
  },
  match: {
    title: 'See this match',
    message: 'Open it in Turnout to answer and to see who is coming.',
  },
  open: 'Open Turnout',
  appStore: 'Get it on the App Store',
  playStore: 'Get it on Google Play',
};
