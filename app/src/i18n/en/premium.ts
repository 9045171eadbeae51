export const premium = {
  name: 'Dawnline Premium',
  lead: 'Know the whole story.',
  rest: 'With Premium.',
  features: {
    chat: {
      lead: 'Ask your own data.',
      title: 'Ask AI',
      text: 'Answers that show their sources',
    },
    fullBriefing: {
      lead: 'Wake up to a plan.',
      title: 'The full briefing',
      text: 'What changed, and what to do',
    },
    longTrends: {
      lead: 'See the whole year.',
      title: 'Longer trends',
      text: 'Every metric, for up to a year',
    },
    export: {
      lead: 'Take it all with you.',
      title: 'Data export',
      text: 'All your records and photos',
    },
  },
  staysFree: 'Scores, all logging and {{days}} days of trends stay free.',
  periods: {
    month: { name: 'Monthly', each: 'a month' },
    year: { name: 'Yearly', each: 'a year' },
  },
  renewal: 'Renews until you cancel it in your store’s settings.',
  purchase: 'Get Premium',
  restore: 'Restore purchase',
  unlocked: 'Premium is on',
  unavailable: {
    title: 'Purchases are unavailable',
    message:
      'This version of Dawnline cannot take payments. Whoever runs your Dawnline service can turn Premium on for you.',
  },
  setbacks: {
    cancelled: 'The purchase was cancelled. You are still on the free plan.',
    nothingActive: 'The store has no active subscription to restore.',
    storeFailed: 'The store could not complete that. Check your store account and try again.',
    unconfirmed:
      'The store has your purchase, but we could not confirm it yet. There is no need to pay again: choose Restore purchase in a moment.',
    purchaseRefused: 'This purchase could not be verified, so you are still on the free plan.',
    purchaseTaken:
      'This subscription belongs to another Dawnline account. Sign in to that one to use it.',
  },
} as const;
