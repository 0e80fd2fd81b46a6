export const accountMail = {
  signIn: {
    subject: 'Sign in to Turnout',
    text: 'Type this code into the app, or open the link on your phone. It works once, for 10 minutes.',
    action: 'Sign in',
    footnote: 'If you did not ask for this, ignore it. Give the code and the link to nobody.',
  },
  confirmEmail: {
    subject: 'Confirm your email for Turnout',
    text: 'To get match reminders and cancellations by email, open Settings in Turnout, choose “Confirm your email” and type this code. It works for 24 hours.',
    footnote: 'If you did not sign up for Turnout, ignore this. Give the code to nobody.',
  },
  deleteAccount: {
    subject: 'Delete your Turnout account',
    text: 'Type this code on the page where you asked to delete your account. It works for 10 minutes.',
    footnote:
      'If you did not ask for this, ignore it and your account stays. Give the code to nobody.',
  },
};
