export const premium = {
  title: 'Premium',
  ad: 'Advertisement',
  product: 'Turnout Premium',
  pitch: 'One subscription for everyone in {{team}}',
  price: { month: '{{price}} a month', year: '{{price}} a year' },
  activeUntil: 'Active until {{date}}',
  benefits: {
    ads: { title: 'No ads', detail: 'Gone from every member’s phone' },
    flyers: { title: 'Every flyer design', detail: 'With Star flyers for standout players' },
    reports: {
      title: 'Season reports',
      detail: 'Scorers, assists and expenses, as a picture or CSV',
    },
  },
  buy: 'Buy',
  restore: 'Restore',
  renewal: {
    month:
      'Renews each month at {{price}}, charged to your store account, unless you cancel at least 24 hours before the month ends.',
    year: 'Renews each year at {{price}}, charged to your store account, unless you cancel at least 24 hours before the year ends.',
  },
  managing:
    'A subscription serves one team at a time. Its buyer can cancel it under Subscriptions in their store account.',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  notice: {
    player: {
      title: 'A manager buys Premium',
      message: 'Once one of your managers subscribes, the whole team has it.',
    },
    unavailable: {
      title: 'Purchases are unavailable',
      message: 'This version of the app cannot sell Premium.',
    },
    confirming: {
      title: 'Confirming your purchase',
      message: 'It is safe on this phone. Premium starts as soon as the store has confirmed it.',
    },
    noPrice: {
      title: 'The store could not be reached',
      message: 'Check your connection, and that you are signed in to the store.',
    },
  },
  outcome: {
    active: '{{team}} has Premium.',
    cancelled: 'Purchase cancelled. You were not charged.',
    failed: 'The store refused or could not be reached. Nothing has changed.',
    nothingToRestore: 'This store account has no subscription to restore.',
  },
  move: {
    title: 'Move Premium to {{team}}?',
    fromTeam: 'Your subscription already serves {{other}}, which loses it if you move it.',
    fromFormerTeam: 'Your subscription already serves another team, which loses it if you move it.',
    action: 'Move Premium',
  },
};
