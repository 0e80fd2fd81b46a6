export const publicPages = {
  operator: 'This service is run by {{name}}.',
  contact: 'Questions and requests:',
  privacy: {
    title: 'Privacy policy',
    sections: {
      account: {
        heading: 'What we keep about you',
        text: 'Your email address, name, language and reminder settings, your password in a form that cannot be read back, and your sign-ins with their notification tokens. If you buy Premium we keep the store’s reference to the purchase, and never see how you paid.',
      },
      team: {
        heading: 'What your team sees',
        text: 'Members see the roster with its photos, and the matches, answers, results and expenses. They never see your email address. Whoever holds a personal answer link or a calendar link sees the matches that it shows.',
      },
      use: {
        heading: 'What it is used for',
        text: 'Only to run Turnout for you and your teams. We do not sell it or build profiles from it. Our email provider delivers our emails, and Apple or Google confirms purchases. Team emails can be switched off in Settings. If your version of the app shows ads, we give their provider nothing from your account or your teams.',
      },
      phone: {
        heading: 'On your phone',
        text: 'The app keeps a copy of your teams so that it works offline, and removes it when you sign out. It does not read your location or contacts. Location data is removed from uploaded photos. Flyers are made on your phone and are not uploaded.',
      },
      deletion: {
        heading: 'How long we keep it',
        text: 'Until you delete your account. That removes your address, photos and sign-ins at once. Your name stays in your teams’ history as it was typed. Backups hold older data until they are replaced.',
      },
      rights: {
        heading: 'Your rights',
        text: 'You can correct your details and delete your account yourself. You can ask us for a copy of your data, object to its use, and complain to your data protection authority.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      service: {
        heading: 'The service',
        text: 'Turnout helps amateur teams to plan matches and keep their records. We work to keep it running, but cannot promise that it always will, or that every reminder arrives. No money moves through Turnout: it only notes who has paid.',
      },
      content: {
        heading: 'What you add',
        text: 'It stays yours. You let us store it and show it to your team. Add other people’s names and photos only with their agreement, or their parent’s if they are children. Add nothing unlawful or abusive.',
      },
      premium: {
        heading: 'Premium',
        text: 'Premium is a subscription for one team, bought through the App Store or Google Play. It renews until you cancel it in that store, which also handles refunds. Deleting your account or your team does not cancel it.',
      },
      ending: {
        heading: 'Ending',
        text: 'You can delete your account at any time. We may close an account that breaks these terms. Nothing here limits the rights that the law gives you as a consumer.',
      },
    },
  },
  deletion: {
    title: 'Delete your account',
    effects:
      'Your email address, photos and sign-ins are removed, and you leave your teams. Your name stays in their history.',
    subscription: 'If you pay for Premium, cancel it in the App Store or Google Play too.',
    email: 'Email',
    sendCode: 'Email me a code',
    sent: 'If {{email}} has an account, a code is on its way. It works for 10 minutes.',
    code: 'Code',
    continue: 'Continue',
    startAgain: 'Ask for a new code',
    lastStep: 'This deletes the account of {{email}}. It cannot be undone.',
    successor: 'Who manages {{team}} after you?',
    teamGoes: '{{team}} will be deleted with all its history, as nobody else in it has an account.',
    confirm: 'Delete account',
    done: 'Your account has been deleted.',
  },
};
