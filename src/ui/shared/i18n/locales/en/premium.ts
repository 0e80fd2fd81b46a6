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
  reports: {
    title: '{{year}} reports',
    choice: 'Report',
    tab: { scorers: 'Scorers', assists: 'Assists', expenses: 'Expenses' },
    preview: 'Preview: {{title}}',
    page: 'Page {{page}} of {{pages}}',
    yearTotal: 'Total for {{year}}',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    sharePicture: 'Share picture',
    sharePage: 'Share page {{page}}',
    shareCsv: 'Share CSV',
    empty: {
      title: 'Nothing to report for {{year}}',
      scorers: 'Record a result with its scorers, and they will be ranked here.',
      assists: 'Record a result with its assists, and they will be ranked here.',
      expenses: 'Add expenses under Stats, and they will be totalled here.',
    },
    upsell: {
      title: 'Reports come with Premium',
      message:
        'Share top scorers, assist leaders and expenses as a picture for the group or as a spreadsheet.',
      action: 'See Premium',
    },
    player: {
      title: 'Managers export reports',
      message: 'Ask one of your managers to share the table with the team.',
    },
  },
};
