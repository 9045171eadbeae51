export const sync = {
  refusedTitle_one: '{{count}} change was not accepted',
  refusedTitle_other: '{{count}} changes were not accepted',
  refusedMessage: 'Everything else syncs as usual.',
  review: 'Review',
  explanation_one:
    'The server refused this change, so it is only on this device. Discarding it brings back the last synced version, if there is one.',
  explanation_other:
    'The server refused these changes, so they are only on this device. Discarding them brings back the last synced versions, where there are any.',
  more: 'And {{count}} more',
  discard: 'Discard',
  kinds: {
    settings: 'Setting',
    connections: 'Source',
    sleep: 'Sleep',
    vitals: 'Reading',
    workouts: 'Workout',
    meals: 'Meal',
    habits: 'Habit',
    habitEntries: 'Habit entry',
    briefings: 'Briefing',
    messages: 'Message',
  },
} as const;
