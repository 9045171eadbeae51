export const briefing = {
  title: 'Morning briefing',
  waiting: 'Your briefing comes with the first sync after {{time}}.',
  pending: 'Writing your briefing',
  failed: 'Your briefing could not be made.',
  offline: 'Your briefing will be here once you are back online.',
  unlock: 'Get the full briefing',
  reminder: {
    title: 'Good morning',
    body: 'Open Dawnline for today’s briefing.',
    refused: 'Notifications are off for Dawnline.',
    openSettings: 'Open settings',
  },
} as const;
