export const terms = {
  title: 'Terms',
  summary: [
    'Your records belong to you.',
    'Dawnline informs. It is not medical advice.',
    'You can leave at any time.',
  ],
  sections: [
    {
      heading: 'This agreement',
      paragraphs: [
        'These terms are between you and whoever runs your Dawnline service. By using the app you accept them. Dawnline is meant for adults, and for personal use.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'Anyone who has your passkey or can read your email can sign in as you, so keep both safe. An account with no email cannot be recovered once its last passkey is lost.',
        'Connect only sources that are your own. Do not try to reach another person’s data or to overload the service. An account that does so may be closed.',
      ],
    },
    {
      heading: 'Your records',
      paragraphs: [
        'They stay yours. You allow Dawnline to store and process them only to provide the app to you, as the Privacy page describes. Each wearable service that you connect has its own terms, which still apply.',
      ],
    },
    {
      heading: 'Premium',
      paragraphs: [
        'Premium adds Ask AI, the full briefing, trends longer than {{freeTrendDays}} days and data export. The store shows the price before you pay, and renews the subscription until you cancel it there. Refunds follow the store’s rules.',
        'One subscription unlocks one account, on all of its devices. When it ends you return to the free plan, and nothing is deleted. Deleting your account does not cancel a subscription.',
      ],
    },
    {
      heading: 'What is not promised',
      paragraphs: [
        'Dawnline depends on your devices and on other companies’ services, so figures can be late, missing or wrong, and the service can be interrupted. It is provided as it is. As far as the law allows, its operator is not liable for decisions that you base on it.',
        'Nothing here takes away a right that the law of your country gives you.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: ['Delete your account in Settings whenever you like. That ends this agreement.'],
    },
  ],
} as const;
