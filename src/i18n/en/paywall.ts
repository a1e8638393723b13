export const paywall = {
  title: 'Nuthatch Pro',
  reasons: {
    general: 'Remember more, for longer.',
    cardLimit: 'The free plan holds {{limit, number}} cards. Pro has no limit.',
    review: 'Spaced repetition is part of Pro.',
    brew: 'Brewed is part of Pro.',
    sound: 'That sound is part of Pro.',
  },
  benefits: {
    cards: {
      title: 'Unlimited cards',
      freeUsage: '{{count, number}} of {{limit, number}} free cards used',
      proUsage_one: '{{count, number}} card, and room for more',
      proUsage_other: '{{count, number}} cards, and room for more',
    },
    review: { title: 'Spaced repetition', subtitle: 'Swift Review across folders' },
    brew: { title: 'Brewed', subtitle: 'Coffee and tea, step by step' },
    sound: { title: 'Every sound', subtitle: 'Premium cues and soundscapes' },
  },
  buy: 'Buy for {{price}}',
  restore: 'Restore purchases',
  loadingPrice: 'Getting the price…',
  buying: 'Waiting for the store…',
  restoring: 'Restoring…',
  notOnSale: 'Not on sale',
  failures: {
    unavailable: {
      title: 'Purchases are unavailable',
      message: 'Pro can’t be bought or restored right now. The free plan keeps working.',
    },
    timeout: {
      title: 'The store didn’t answer',
      message: 'Try again. If a payment went through, Pro will unlock by itself.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Connect to the internet and try again.',
    },
    refused: {
      title: 'The store declined',
      message: 'Nothing has changed. Check your store account and try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account doesn’t have Pro. Sign in to the one you bought it with.',
    },
  },
  failureToast: '{{title}}. {{message}}',
  successToasts: { buy: 'Pro is unlocked', restore: 'Pro is restored' },
  success: { title: 'Welcome to Pro', message: 'Thank you! All of this is now yours.' },
  alreadyPro: { title: 'You have Pro', message: 'All of this is unlocked on this device.' },
} as const;
