export const today = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  synced: 'synced {{when}}',
  syncNow: 'Sync now',
  offline: 'You are offline. This is what your device has, and it will sync when you reconnect.',
  syncFailed: 'Not synced',
  lastNight: 'Last night',
  latestWorkout: 'Latest workout',
  sleepStages: 'Sleep stages',
  empty: {
    title: 'Connect a source or wear your device overnight',
    message:
      'Sleep, HRV and resting HR appear after your first night. Your recovery score follows once {{nights}} nights have set your baseline.',
    action: 'Connect Sources',
  },
  recovery: {
    outOf: 'of 100',
    score: 'Recovery {{score}} of 100',
    noScore: 'No recovery score',
    hint: 'Shows how this score was computed',
    ofNights: 'of {{needed}} nights',
    nightsOf: '{{nights}} of {{needed}} nights',
    building: 'Building baseline ({{nights}}/{{needed}})',
    keepWearing:
      'Keep wearing your device overnight. Your score compares you with your own usual HRV.',
    scoreTomorrow: 'Your first score comes tomorrow.',
    missingToday: 'No HRV from last night',
    missingTodayHelp: 'If you wore your device, open its app to let it catch up, then sync.',
    notAvailableHelp: 'The score needs HRV. Connect a watch or ring that measures it.',
    leftOut: 'Left out',
    leftOutBecause: {
      rhr: 'Resting HR is left out, as there is no reading today.',
      rhrBuilding: 'Resting HR is left out until it has a baseline of its own.',
      sleep: 'Sleep is left out, as none was recorded last night.',
    },
  },
  working: {
    title: 'How you got {{score}}',
    start: 'Starting point',
    vital:
      '{{value}} against your baseline of {{mean}}, which varied by {{sd}} (one SD) over {{count}} days.',
    sleep: '{{value}} asleep against a fixed reference of {{reference}}.',
    clamped: 'The terms add up to {{sum}}, and the score stays within 0 to 100.',
    more: 'How scores are computed',
  },
  row: {
    baseline: 'Baseline {{value}}',
    missing: {
      sleep: 'None recorded last night',
      hrv: 'No reading last night',
      rhr: 'No reading today yet',
    },
  },
} as const;
